export const SOCIAL_SKILLS = [
  {
    topic: 'Social skills',
    kind: 'wholeClass',
    title: 'Two puppets, one truck',
    steps: [
      'Have one puppet or stuffed animal grab a truck from another. Stop and ask, “How does Rabbit feel?”',
      'Replay it with words to borrow: “Can I have it when you’re done?” and “Yes, you’re next.”',
      'Pairs try both lines with a block. During play, whisper the first words to a child who needs them.',
    ],
    minutes: 7,
    frequency: 'daily',
    lookFor:
      'A child asks for a turn in words, alone or after a quiet prompt, and the teacher sees that the turn comes.',
  },
  {
    topic: 'Social skills',
    kind: 'wholeClass',
    title: 'One picture, two artists',
    steps: [
      'Pair children for the week. Give each pair one sheet of paper and two different crayons.',
      'Say, “Agree on a picture that needs both colors.” Model it: “What’s your idea? Let’s use both.”',
      'To finish, each child points to a part their partner made and says, “I like how you…”',
    ],
    minutes: 10,
    frequency: '3 times a week',
    lookFor: 'Partners ask for each other’s ideas, and both add to the same piece of work.',
  },
  {
    topic: 'Social skills',
    kind: 'smallGroup',
    title: 'Find a way into the game',
    steps: [
      'Start a pretend store with two or three children and a welcoming classmate. Take turns as the newcomer.',
      'Coach the newcomer: “Watch first. What do they need?” Try an offer: “I can bag the food.”',
      'Practice hearing “Not yet” and asking, “What else can I be?” Stay close when they try it at recess.',
    ],
    minutes: 10,
    frequency: '3 times a week',
    lookFor: 'A child watches others play, then joins by offering a role or an idea.',
  },
  {
    topic: 'Social skills',
    kind: 'extension',
    title: 'Let the class solve it',
    steps: [
      'Bring a real problem to the circle, with no names: “Some people never get a turn on the swings.”',
      'Pass a beanbag. Each speaker repeats the last idea before adding one: “You said… I think…”',
      'Ask, “Which is fair to everyone?” Have children draw and post the plan, then review it next week.',
    ],
    minutes: 15,
    frequency: 'once a week',
    lookFor:
      'A plan made by the children is posted, and a child can explain the problem it solves.',
  },
];
