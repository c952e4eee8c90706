export const INHIBITORY_CONTROL = [
  {
    topic: 'Inhibitory control',
    band: 'red',
    title: 'Freeze dance',
    minutes: 5,
    steps: [
      'Say, “When the song stops, we freeze.” Practice one statue pose together.',
      'Sing and dance for ten seconds. Stop, raise your hand and say, “Freeze!”',
      'Hold still together for a count of three. Say, “You stopped your body,” and dance again.',
    ],
  },
  {
    topic: 'Inhibitory control',
    band: 'red',
    title: 'Ready, set, roll',
    minutes: 5,
    steps: [
      'Prop up a book as a ramp. Hold a toy car at the top together and say, “It waits for ‘go.’”',
      'Say, “Ready, set… go,” with a one-second pause. If it rolls early, smile and bring it back.',
      'Let the child hold it alone. Stretch the pause to three seconds, whispering, “Wait, wait.”',
    ],
  },
  {
    topic: 'Inhibitory control',
    band: 'red',
    title: 'Let the tissue land',
    minutes: 5,
    steps: [
      'Sit together and say, “Hands on our knees until it touches the floor.”',
      'Drop a tissue from up high. Say, “Floating, floating… now!” and let the child grab it.',
      'After a few turns, drop it from higher and have the child say the words with you.',
    ],
  },
  {
    topic: 'Inhibitory control',
    band: 'amber',
    title: 'Only listen to Bear',
    minutes: 5,
    steps: [
      'Hold up two toy animals. Say, “Do what Bear says. When Fox talks, stay still.”',
      'Give easy orders in two voices: “Pat your head.” Let Fox speak about one time in three.',
      'If Fox fools the child, practice saying, “No way, Fox!” Then go a little faster.',
    ],
  },
  {
    topic: 'Inhibitory control',
    band: 'amber',
    title: 'Don’t wake the puppy',
    minutes: 5,
    steps: [
      'Put a stuffed dog to bed. Hand the child a cup of loose beads or a small bell.',
      'Say, “Carry this past the puppy without a sound. What will you tell your feet?”',
      'If it rattles, stop for one slow breath and go on. Make the path longer each trip.',
    ],
  },
  {
    topic: 'Inhibitory control',
    band: 'amber',
    title: 'Pat all but the red',
    minutes: 5,
    steps: [
      'Put ten blocks in a bag, three of them red. Say, “Pat the table for every block except red.”',
      'Pull them out one at a time at a steady pace. For red, the child’s hands stay still.',
      'After a slip, slow down and say, “Look first, then pat.” Refill the bag and play again.',
    ],
  },
  {
    topic: 'Inhibitory control',
    band: 'green',
    title: 'Swallow a word',
    minutes: 5,
    steps: [
      'Sing a song the child knows well, such as “Row, Row, Row Your Boat.”',
      'Say, “This time, keep ‘boat’ inside your head.” Sing it with a silent beat in its place.',
      'Drop a second word. For the last round, sing every word yourself while the child skips those two.',
    ],
  },
  {
    topic: 'Inhibitory control',
    band: 'green',
    title: 'Never say yes or no',
    minutes: 5,
    steps: [
      'Say, “Answer my questions, but don’t say ‘yes’ or ‘no.’”',
      'Ask tempting ones: “Do you like pizza? Are you sure?” Leave time to think of other words.',
      'Try for five in a row, then switch. Ask, “What did you do when it almost slipped out?”',
    ],
  },
  {
    topic: 'Inhibitory control',
    band: 'green',
    title: 'Copy me, but not yet',
    minutes: 5,
    steps: [
      'Drum a short pattern on the table. Say, “Copy it only after I fold my arms.”',
      'Wait up to ten seconds. Try false signals first, like scratching your elbow or stretching.',
      'Fold your arms and listen. After five rounds, ask, “Where else could you use that waiting?”',
    ],
  },
];
