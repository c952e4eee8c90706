export const LANGUAGE = [
  {
    topic: 'Language',
    kind: 'wholeClass',
    title: 'Say it back and add a bit',
    steps: [
      'At snack or play, sit beside a child and say what you see: “You’re pouring.” Wait five seconds.',
      'Repeat what the child offers and add a word or two. “Truck” becomes “The truck is stuck.”',
      'Answer gestures and home languages the same way. Check off names so you reach everyone in two days.',
    ],
    minutes: 10,
    frequency: 'daily',
    lookFor:
      'The teacher repeats and lengthens what at least three children say, pausing for each to reply.',
  },
  {
    topic: 'Language',
    kind: 'wholeClass',
    title: 'One big word a day',
    steps: [
      'Take one useful word from today’s book and explain it simply: “Enormous means very, very big.”',
      'Give it a gesture. Have partners finish a sentence with it: “I saw an enormous…”',
      'Use it again at lunch and outside. Drop a cube in a jar whenever a child says it unprompted.',
    ],
    minutes: 5,
    frequency: 'daily',
    lookFor:
      'The day’s word comes up outside story time, and a child can show or tell what it means.',
  },
  {
    topic: 'Language',
    kind: 'smallGroup',
    title: 'Tell us what’s in the bag',
    steps: [
      'With up to four children, name a spoon, a ball, a sponge and a brush. Drop them into a bag.',
      'One child feels a thing and gives clues. If they are stuck, offer a choice: “Is it hard or squishy?”',
      'The others guess. Pull it out and say the whole thought together: “It’s a soft, squishy sponge.”',
    ],
    minutes: 10,
    frequency: '3 times a week',
    lookFor:
      'Every child in the group describes an object aloud, and children talk at least as much as the adult.',
  },
  {
    topic: 'Language',
    kind: 'extension',
    title: 'Tell it, then stage it',
    steps: [
      'During centers, write down a story exactly as one child tells it. Writers can put down their own.',
      'Ask, “Why did she do that?” and “What went wrong next?” Add the answers to the page.',
      'Read it aloud while classmates act it out. The author takes two questions, then picks the next author.',
    ],
    minutes: 15,
    frequency: 'twice a week',
    lookFor:
      'A child tells an original story with a problem and an ending, linking ideas with “because” or “so.”',
  },
];
