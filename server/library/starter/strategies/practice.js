export const PRACTICE = [
  {
    topic: 'Time',
    kind: 'practice',
    title: 'Claim the same ten minutes',
    steps: [
      'Choose ten minutes for the program right after something that never moves, such as breakfast.',
      'Add a picture for it to the class schedule. Have a child point to it and announce, “It’s time.”',
      'Run one short activity, even on a messy day, and put a check on the wall calendar.',
    ],
    minutes: 10,
    frequency: 'daily',
    lookFor: 'The program is on the posted schedule, and the activity begins at the time shown.',
  },
  {
    topic: 'Time',
    kind: 'practice',
    title: 'Win back the waiting minutes',
    steps: [
      'Time the gap from cleanup to the start of the program activity. Note what children are waiting for.',
      'Give a warning: “Two more minutes, then the rug.” Sing the same cleanup song once through.',
      'Begin as the song ends and let the rest join in. Spend the saved minutes on the activity’s last step.',
    ],
    minutes: 5,
    frequency: 'daily',
    lookFor:
      'The activity starts within two minutes of cleanup and reaches its last step without being cut short.',
  },
  {
    topic: 'Environment',
    kind: 'practice',
    title: 'Make room to gather',
    steps: [
      'Clear a patch of floor where the whole class can stand with arms out. Tape a spot for each child.',
      'Sit on the farthest spot. Move what blocks your view, and turn or cover any toy shelf within reach.',
      'Rehearse arriving: “Find your spot and check that you can see my hands.” Replace loose tape weekly.',
    ],
    minutes: 10,
    frequency: 'once a week',
    lookFor: 'Each child has a marked place with room to move and a clear view of the teacher.',
  },
  {
    topic: 'Environment',
    kind: 'practice',
    title: 'Let the walls give directions',
    steps: [
      'Pick the area where children ask for help most. Draw its routine in three simple pictures.',
      'Post them there at a child’s eye level, and take down old displays around them.',
      'Walk through them once together. When asked what to do, say, “Show me which picture you’re on.”',
    ],
    minutes: 10,
    frequency: 'twice a week',
    lookFor:
      'A child uses pictures posted at eye level to start or finish a routine without an adult.',
  },
  {
    topic: 'Materials',
    kind: 'practice',
    title: 'Pack tomorrow’s basket',
    steps: [
      'Before going home, read tomorrow’s program activity and put everything it names in one basket.',
      'Count out enough for each child or pair. Swap in what you have, such as blocks for counters.',
      'Leave the basket where you teach, with the directions on top. Tell the office what is still missing.',
    ],
    minutes: 5,
    frequency: 'daily',
    lookFor:
      'The day’s materials are in one basket within reach, and the teacher never leaves the group to find things.',
  },
  {
    topic: 'Materials',
    kind: 'practice',
    title: 'A set in every pair of hands',
    steps: [
      'Split the activity’s materials into cups or trays, one for each pair. Have two helpers pass them out.',
      'Demonstrate for one minute at most, then say, “One of you tries, one of you checks. Then switch.”',
      'Afterward, leave one set on a low shelf with a picture label for children to use at choice time.',
    ],
    minutes: 10,
    frequency: 'daily',
    lookFor:
      'Every child handles the materials within three minutes, and a labeled set is on a low shelf.',
  },
  {
    topic: 'Instruction',
    kind: 'practice',
    title: 'Teach one activity all week',
    steps: [
      'Choose one program activity. Copy its steps onto an index card and say them aloud once beforehand.',
      'Open with the point of it: “Today we’re practicing how to…” Show one full turn before children start.',
      'Follow the card to the end. Repeat it all week, marking any step you skipped so it gets done next time.',
    ],
    minutes: 10,
    frequency: 'daily',
    lookFor:
      'The teacher says what children are practicing, shows a turn and follows the activity’s steps in order.',
  },
  {
    topic: 'Instruction',
    kind: 'practice',
    title: 'Check everyone, then adjust',
    steps: [
      'Before the lesson, write one easier and one harder version of the task on a sticky note.',
      'Halfway through, say, “Everyone show me,” and scan their fingers, boards or objects.',
      'If several are stuck, show the easier one; if not, offer the harder. End with “What helped you do it?”',
    ],
    minutes: 5,
    frequency: 'daily',
    lookFor:
      'The teacher gets a response from every child partway through, then makes the task easier or harder.',
  },
  {
    topic: 'Interactions',
    kind: 'practice',
    title: 'Five good things before lunch',
    steps: [
      'Greet each child at the door by name, at their eye level, before giving any direction.',
      'Put five paper clips in a pocket. Move one across each time you name a good moment: “You made room.”',
      'Empty the pocket by lunch. Spend the first clip on the child you corrected most yesterday.',
    ],
    minutes: 5,
    frequency: 'daily',
    lookFor:
      'The teacher uses children’s names and describes what they do well more often than correcting them.',
  },
  {
    topic: 'Interactions',
    kind: 'practice',
    title: 'Stay for one more turn',
    steps: [
      'During centers, sit down by a child and open with “Tell me how you made that.”',
      'Count to five silently. Build on the answer before asking more: “So it kept falling. Then what?”',
      'Stay until you have each spoken three times. Tomorrow, start with a child you rarely hear from.',
    ],
    minutes: 10,
    frequency: 'daily',
    lookFor:
      'The teacher has a conversation in which one child speaks at least three times on the same subject.',
  },
];
