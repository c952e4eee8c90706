export const SELF_CONTROL = [
  {
    topic: 'Self-control',
    kind: 'wholeClass',
    title: 'Walk and stop with the drum',
    steps: [
      'Use a drum or an upturned bin. Say, “Feet move with the beat. When it stops, tell your feet, ‘Stop.’”',
      'Play ten slow beats and stop. Count three still seconds together, then start again.',
      'Keep everyone in the game: “You wobbled and caught yourself.” Drum the last round into lining up.',
    ],
    minutes: 5,
    frequency: 'daily',
    lookFor:
      'Most children stop within two seconds of the last beat, and nobody is sent to sit out.',
  },
  {
    topic: 'Self-control',
    kind: 'wholeClass',
    title: 'Hold it in your hand',
    steps: [
      'Before a question, say, “When you have an answer, hold it tight in your fist. Don’t let it out yet.”',
      'Ask, then fold down five fingers in silence. If someone calls out, just show your own closed fist.',
      'Say, “Open,” and have everyone tell a partner at once. Do this for three questions in each lesson.',
    ],
    minutes: 5,
    frequency: 'daily',
    lookFor:
      'After a question, children wait about five seconds for the signal before they answer.',
  },
  {
    topic: 'Self-control',
    kind: 'smallGroup',
    title: 'Slow-motion tower',
    steps: [
      'Give three children five blocks each. Show a cup and say, “Only the person with the cup builds.”',
      'Each adds one block as slowly as they can, then passes the cup. The others hold their own knees.',
      'At the end, count down from five before toppling it together. Next time, count down from eight.',
    ],
    minutes: 8,
    frequency: '3 times a week',
    lookFor:
      'Children keep their hands off the tower until the cup reaches them, with one reminder at most.',
  },
  {
    topic: 'Self-control',
    kind: 'extension',
    title: 'Plan for the tricky part',
    steps: [
      'Before centers, have each child draw what they will do. Ask, “What might be hard to wait for?”',
      'Partners finish the sentence “If that happens, I will…” Offer one: “If the easel is full, I’ll draw.”',
      'At cleanup, bring the drawings back. Ask, “Did your tricky part happen? What did you do?”',
    ],
    minutes: 10,
    frequency: '3 times a week',
    lookFor:
      'Asked at a center, a child can show a plan and say what they will do if they have to wait.',
  },
];
