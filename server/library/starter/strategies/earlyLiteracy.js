export const EARLY_LITERACY = [
  {
    topic: 'Early literacy',
    kind: 'wholeClass',
    title: 'Start with our names',
    steps: [
      'Pull one child’s name card from a basket. Say the name and clap its beats together.',
      'Point to the first letter and say, “This is M. In this name it says mmm.” Everyone writes it in the air.',
      'Have children find that letter on a label or book nearby, touch it and make its sound.',
    ],
    minutes: 7,
    frequency: 'daily',
    lookFor:
      'Children point to the day’s letter somewhere in the room and say its sound as well as its name.',
  },
  {
    topic: 'Early literacy',
    kind: 'wholeClass',
    title: 'Share the morning marker',
    steps: [
      'Agree on one short sentence about today, such as “We will dig.” Draw a line on the board for each word.',
      'Say a word slowly and ask, “What sounds do you hear?” One child writes it up; the rest write on paper.',
      'Fill in any spellings you haven’t taught yet. Read it back together as a child points to each word.',
    ],
    minutes: 10,
    frequency: 'daily',
    lookFor:
      'Children say the sounds in a word and all write the letters, including those who are not at the board.',
  },
  {
    topic: 'Early literacy',
    kind: 'smallGroup',
    title: 'Push a cube for each sound',
    steps: [
      'Give each child three cubes and a strip with three boxes. Stretch out a word: “Sssuuunnn.”',
      'Push a cube into a box for each sound, then sweep a finger under them: “Sun.” Try map, fin and net.',
      'If three sounds are too many, find only the first. Once it is easy, swap the cubes for letters.',
    ],
    minutes: 10,
    frequency: '4 times a week',
    lookFor: 'Each child moves one cube for each sound, then says the whole word.',
  },
  {
    topic: 'Early literacy',
    kind: 'extension',
    title: 'Write for the class shelf',
    steps: [
      'Fold two sheets into a booklet for each child. Say, “Teach us about something you know well.”',
      'Children draw and write one fact on each page. Asked for a spelling, say, “Stretch it. What do you hear?”',
      'Authors read to a partner and add one thing the partner asks about. Shelve the books for all to read.',
    ],
    minutes: 20,
    frequency: 'twice a week',
    lookFor:
      'Child-written books are on the shelf, and an author can read a page of their own aloud.',
  },
];
