export const MEMORY = [
  {
    topic: 'Memory',
    kind: 'wholeClass',
    title: 'Say it, show it, do it',
    steps: [
      'Pick one transition and sketch its two directions on two cards, such as a book bin and the rug.',
      'Hold up each picture as you say it: “First, books in the bin. Then, sit on the rug.”',
      'Have the class say both back before moving. If a child stalls, point to the picture and wait.',
    ],
    minutes: 5,
    frequency: 'daily',
    lookFor:
      'The teacher gives two directions with a picture for each, and children say them back before moving.',
  },
  {
    topic: 'Memory',
    kind: 'wholeClass',
    title: 'Three-finger retell',
    steps: [
      'Close the book after a story. Raise a finger for each part as you recall it: “First… next… last…”',
      'Partners take turns telling the three parts on their own fingers. Reopen the book only to check.',
      'After lunch, hold up three fingers and ask, “Who still has our story? Tell your partner.”',
    ],
    minutes: 7,
    frequency: 'daily',
    lookFor:
      'With the book closed, children tell a partner three events in order, raising a finger for each.',
  },
  {
    topic: 'Memory',
    kind: 'smallGroup',
    title: 'What’s missing from the tray?',
    steps: [
      'Put three familiar things on a tray. Up to four children touch and name each: “Key, crayon, block.”',
      'Cover it with a cloth and whisper the list together while you slip one thing out.',
      'Uncover it and ask, “What’s missing? Say the list to find out.” After three wins, add a thing.',
    ],
    minutes: 8,
    frequency: '3 times a week',
    lookFor:
      'Children name the objects aloud or in a whisper while the tray is covered, and each gets a turn to answer.',
  },
  {
    topic: 'Memory',
    kind: 'extension',
    title: 'Builders and messengers',
    steps: [
      'Build a model from five colored blocks and hide it behind a folder. Give each pair matching blocks.',
      'One child studies it, walks back and tells the builder what goes where, with hands behind their back.',
      'Compare, then swap jobs with a new model. Ask, “What helped you carry it all in your head?”',
    ],
    minutes: 15,
    frequency: 'twice a week',
    lookFor:
      'Messengers pass on three or more details from one look and can say how they remembered them.',
  },
];
