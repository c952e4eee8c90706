export const EARLY_MATH = [
  {
    topic: 'Early math',
    kind: 'wholeClass',
    title: 'Count out your snack',
    steps: [
      'Hold up a card with three dots. Say, “Put this many on your napkin.” Use crackers or counters.',
      'Count together, sliding one piece across the napkin for each number.',
      'Circle the pile with a finger and ask, “So how many?” Say, “Three in all.” Build up to five, then ten.',
    ],
    minutes: 5,
    frequency: 'daily',
    lookFor:
      'Children move one piece for each number they say and answer “How many?” with the last number.',
  },
  {
    topic: 'Early math',
    kind: 'wholeClass',
    title: 'Flash the dots',
    steps: [
      'Draw four to ten dots on paper plates, in two clusters on each. Show one plate for three seconds.',
      'Hide it and say, “Show me how many on your fingers.” Ask two children, “How did you see it?”',
      'Show it again and point to their parts: “Three here and two here. That makes five.” Do four plates.',
    ],
    minutes: 6,
    frequency: 'daily',
    lookFor:
      'Children explain a total by its parts, such as “I saw three and two,” without counting each dot.',
  },
  {
    topic: 'Early math',
    kind: 'smallGroup',
    title: 'Hop along to ten',
    steps: [
      'Draw a row of boxes numbered 1 to 10 for each child. Mark a large counter 1 on one side, 2 on the other.',
      'Children flip it and move a cube, saying the numbers they land on. From 4, a two is “five, six.”',
      'Pause to ask, “What comes next? Who is closest to ten?” When that is easy, run the row to 20.',
    ],
    minutes: 10,
    frequency: '3 times a week',
    lookFor:
      'Children say the numeral in each box as they move, and the adult waits before helping.',
  },
  {
    topic: 'Early math',
    kind: 'extension',
    title: 'Find every way to make it',
    steps: [
      'Give pairs cubes in two colors. Ask, “How many ways can you make seven?” Use 15 for older children.',
      'Have them build each way as a stick and record it with a drawing or a number sentence.',
      'Line the sticks up in order. Ask, “What pattern do you see? How do you know none is missing?”',
    ],
    minutes: 15,
    frequency: 'twice a week',
    lookFor:
      'Pairs record several ways to make one number and explain how they checked for missing ones.',
  },
];
