export const GENERAL = [
  {
    topic: null,
    kind: 'wholeClass',
    title: 'Watch me, join me, try it',
    steps: [
      'Choose one small action in this skill that most children find hard. Say, “Watch me,” and talk it through.',
      'Say, “Now with me,” and do it together twice, with the same words and materials.',
      'Say, “Your turn.” Walk around with a class list and mark who needs to see it again tomorrow.',
    ],
    minutes: 10,
    frequency: 'daily',
    lookFor:
      'The teacher shows one action, does it with the class, then watches every child try it.',
  },
  {
    topic: null,
    kind: 'smallGroup',
    title: 'A sneak peek before the lesson',
    steps: [
      'Just before a lesson on this skill, bring up to four children to a table with the materials it will use.',
      'Say, “You get to try this first.” Show the opening step and give each child three turns at it.',
      'In the lesson, ask one of them to start everyone off: “Show us the part you know.”',
    ],
    minutes: 8,
    frequency: '3 times a week',
    lookFor:
      'A few children try the materials ahead of the lesson, then start the class task without waiting for help.',
  },
  {
    topic: null,
    kind: 'extension',
    title: 'Teach the teddy bear',
    steps: [
      'Have a stuffed bear try a task the class does well in this skill, and make one believable mistake.',
      'Ask, “Where did Bear get stuck? What should Bear try?” Follow their advice exactly as they say it.',
      'Pairs invent a harder version for Bear, test it themselves and trade with another pair.',
    ],
    minutes: 10,
    frequency: 'twice a week',
    lookFor:
      'Children spot a mistake, explain how to fix it and try a harder version of their own.',
  },
];
