export const ATTENTION = [
  {
    topic: 'Attention',
    kind: 'wholeClass',
    title: 'Listen until it’s gone',
    steps: [
      'Before a lesson, hold up a chime or a spoon and metal bowl. Say, “Hands up while you hear the sound.”',
      'Tap once. Lower your hand with the children as the sound fades away.',
      'In the quiet, name one thing to watch: “Eyes on this page.” Teach for two minutes, then stretch.',
    ],
    minutes: 3,
    frequency: 'daily',
    lookFor:
      'At the sound, most children stop and face the teacher, who waits for quiet before speaking.',
  },
  {
    topic: 'Attention',
    kind: 'wholeClass',
    title: 'Give listeners a job',
    steps: [
      'Before a story, pick a word that comes up often. Say, “Touch your ear each time you hear ‘bear.’”',
      'Do it with them for two pages, then keep your hands on the book and let them catch it alone.',
      'If they miss one, say, “One sneaked past us,” and reread the line. Later in the week, use two words.',
    ],
    minutes: 10,
    frequency: 'daily',
    lookFor:
      'During a read-aloud, children signal a chosen word without the teacher signaling first.',
  },
  {
    topic: 'Attention',
    kind: 'smallGroup',
    title: 'Spyglass search',
    steps: [
      'Seat up to four children facing a wall with one busy picture. Roll each a paper tube to look through.',
      'Say, “Find every hat. Start at the top and move slowly.” Lead the first search with your finger.',
      'When a child drifts, ask, “What are we hunting for?” Start with one-minute hunts and build to three.',
    ],
    minutes: 8,
    frequency: '3 times a week',
    lookFor:
      'Each child stays with the picture for a full minute and can say what the group is searching for.',
  },
  {
    topic: 'Attention',
    kind: 'extension',
    title: 'Look again, draw again',
    steps: [
      'Put a leaf, shell or shoe on each table. Say, “Look for one whole minute before you draw.”',
      'After five minutes of drawing, say, “Find three things you missed. Add them in a new color.”',
      'Partners point out what they added. Ask, “When your mind wandered, how did you bring it back?”',
    ],
    minutes: 15,
    frequency: 'twice a week',
    lookFor:
      'Children look back and forth between an object and their drawing, adding details in a second color.',
  },
];
