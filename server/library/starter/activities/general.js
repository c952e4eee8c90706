export const GENERAL = [
  {
    topic: null,
    band: 'red',
    title: 'First this, then that',
    minutes: 5,
    steps: [
      'Draw two pictures: a tiny job, like shelving three books, and a game the child loves.',
      'Point and say together, “First books, then ball.” Do the job side by side.',
      'Let the child cross out the first picture. Ask, “What’s next?” and play it right away.',
    ],
  },
  {
    topic: null,
    band: 'red',
    title: 'Finish my puzzle',
    minutes: 10,
    steps: [
      'Build all but two pieces of an easy puzzle, thinking aloud: “It doesn’t fit. I’ll turn it.”',
      'Hand over the last pieces one at a time. Say, “Look first, then try.”',
      'Say, “You kept going until it fit.” Take out three pieces and play again.',
    ],
  },
  {
    topic: null,
    band: 'red',
    title: 'Rock the teddy to sleep',
    minutes: 5,
    steps: [
      'Have the child lie down or lean back, with a stuffed animal on their belly. Do the same.',
      'Say, “Breathe in and Teddy goes up. Breathe out and Teddy comes down.”',
      'Count three slow breaths on your fingers. Let the child wake Teddy, then start again.',
    ],
  },
  {
    topic: null,
    band: 'amber',
    title: 'Draw it, then build it',
    minutes: 10,
    steps: [
      'Show the child eight blocks. Ask, “What will you build?” and have them sketch it.',
      'Keep the sketch in view as they build. If they drift, ask, “What does your plan show?”',
      'Compare the two. Ask, “What stayed the same? What did you change?”',
    ],
  },
  {
    topic: null,
    band: 'amber',
    title: 'Tell the robot how',
    minutes: 10,
    steps: [
      'Say, “I’m a robot. Tell me how to put on this coat, one step at a time.”',
      'Do exactly what the child says, even when it comes out silly.',
      'When stuck, say, “Beep. What comes before that?” Finish by running all the steps again.',
    ],
  },
  {
    topic: null,
    band: 'amber',
    title: 'Fix my pattern',
    minutes: 5,
    steps: [
      'Line up eight cubes in a repeating pattern and read it aloud together.',
      'While the child looks away, swap two. Say, “Read the whole row before you touch.”',
      'Let them repair it and read it again to check. Next round, use a different pattern.',
    ],
  },
  {
    topic: null,
    band: 'green',
    title: 'A bridge for the goat',
    minutes: 15,
    steps: [
      'Set two books a hand apart. Offer paper and tape for a bridge that will hold a toy animal.',
      'Ask for two ideas before the child touches anything. They choose one and test it.',
      'Ask, “What did you find out? What one thing will you change?” Then widen the gap.',
    ],
  },
  {
    topic: null,
    band: 'green',
    title: 'Invent a game',
    minutes: 15,
    steps: [
      'Hand over three cups and a paper ball. Say, “Make up a game with three rules.”',
      'Have the child teach you and keep score. Break a rule once and see if they notice.',
      'Ask them to change one rule to make it harder, then play by the new rules.',
    ],
  },
  {
    topic: null,
    band: 'green',
    title: 'Beat your own guess',
    minutes: 10,
    steps: [
      'Pick a job with several parts, like setting up the art table. Have the child list the steps.',
      'Ask, “How many minutes will it take to do well?” Time it and give no reminders.',
      'Let the child check the work against the list. Compare the time with the guess and plan a second try.',
    ],
  },
];
