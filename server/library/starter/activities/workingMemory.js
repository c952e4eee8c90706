export const WORKING_MEMORY = [
  {
    topic: 'Working memory',
    band: 'red',
    title: 'Pack the picnic',
    minutes: 10,
    steps: [
      'Set out a basket and four play foods. Point as you say, “We need an apple and bread.”',
      'Chant “apple, bread” together while the child packs. Point again if they pause.',
      'Unpack and check together, then pretend to eat. Play again with two other foods.',
    ],
  },
  {
    topic: 'Working memory',
    band: 'red',
    title: 'Which cup is it under?',
    minutes: 5,
    steps: [
      'Let the child watch you hide a small toy under one of two different-colored cups.',
      'Say together, “It’s under blue.” Clap three times, then ask, “Where is it hiding?”',
      'After a miss, peek together and try again. After three finds, add a third cup.',
    ],
  },
  {
    topic: 'Working memory',
    band: 'red',
    title: 'Be my echo',
    minutes: 5,
    steps: [
      'Face the child. Tap your head, then your knees, saying, “Head, knees.” Do it twice together.',
      'Say, “Now be my echo.” Keep saying the words while the child makes the moves.',
      'Try a new pair of moves. Then let the child make one up for you to echo.',
    ],
  },
  {
    topic: 'Working memory',
    band: 'amber',
    title: 'May I take your order?',
    minutes: 10,
    steps: [
      'Play restaurant. Order three things, such as soup, milk and a spoon.',
      'The child repeats the order on three fingers, then fetches it from across the room.',
      'If something is missing, say, “I ordered three things. Tell me again?” Then trade jobs.',
    ],
  },
  {
    topic: 'Working memory',
    band: 'amber',
    title: 'Find the twins',
    minutes: 10,
    steps: [
      'Draw four pairs of simple pictures on cards. Lay them face down in two rows.',
      'Take turns flipping two, naming each picture and its place: “Sun, top corner.”',
      'Before the second flip, ask, “Have you seen its twin?” Add a pair for the next game.',
    ],
  },
  {
    topic: 'Working memory',
    band: 'amber',
    title: 'Who’s on the bus?',
    minutes: 5,
    steps: [
      'Pretend to drive and say, “On my bus there is a duck.”',
      'The child repeats it and adds a rider. Take turns, saying the whole list each time.',
      'Hint with an animal sound if needed. At four or five riders, let them off and start over.',
    ],
  },
  {
    topic: 'Working memory',
    band: 'green',
    title: 'Put it in reverse',
    minutes: 5,
    steps: [
      'Say three words, such as “sock, moon, cat.” Ask the child to say them from last to first.',
      'After three right answers, try four words or four numbers.',
      'Ask, “Did you picture them or whisper them?” Try their way while they test you.',
    ],
  },
  {
    topic: 'Working memory',
    band: 'green',
    title: 'Treasure without a map',
    minutes: 10,
    steps: [
      'Hide a toy. Give the whole route once: “Touch the door, circle the table, look under the hat.”',
      'The child waits for a count of five, then follows the route with no hints.',
      'Add a fourth stop. Then the child hides the toy, gives you a route and checks that you follow it.',
    ],
  },
  {
    topic: 'Working memory',
    band: 'green',
    title: 'Mice in the house',
    minutes: 5,
    steps: [
      'Call some cubes mice and a box their house. Put three inside, where the child can’t see them.',
      'Move cubes as you tell a story: “Two more come home. One goes out.” Ask, “How many are home?”',
      'Tip out the box to check. Build up to four comings and goings before you ask.',
    ],
  },
];
