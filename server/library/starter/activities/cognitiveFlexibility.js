export const COGNITIVE_FLEXIBILITY = [
  {
    topic: 'Cognitive flexibility',
    band: 'red',
    title: 'Sort it a new way',
    minutes: 10,
    steps: [
      'Gather big and small blocks in two colors. Sort them by color onto two plates together.',
      'Mix them up and say, “The color game is over. Now it’s the size game.” Place the first two.',
      'Hand over one block at a time, asking, “Big or small?” Point to the plate if needed.',
    ],
  },
  {
    topic: 'Cognitive flexibility',
    band: 'red',
    title: 'Elephant, then mouse',
    minutes: 5,
    steps: [
      'Stomp side by side, saying, “We’re heavy elephants.”',
      'Stop and say, “A change is coming. Three, two, one, mice!” Show how to tiptoe.',
      'Switch back and forth with the same warning. Then offer two new animals to choose from.',
    ],
  },
  {
    topic: 'Cognitive flexibility',
    band: 'red',
    title: 'Now it’s a phone',
    minutes: 5,
    steps: [
      'Hold a block to your ear and say, “It’s a phone.” Give the child one to call you back.',
      'Turn it over and say, “Change! Now it’s a car.” Drive your blocks together.',
      'Ask, “What next, soap or a sandwich?” Act out the choice and say, “Same block, new idea.”',
    ],
  },
  {
    topic: 'Cognitive flexibility',
    band: 'amber',
    title: 'Upside-down day',
    minutes: 5,
    steps: [
      'Draw a sun and a moon. The child stretches awake for the sun and pretends to sleep for the moon.',
      'Put on a hat and say, “It’s upside-down day. Sleep for the sun, wake for the moon.”',
      'Put the hat on or take it off every five turns. Ask, “Which rule are we using now?”',
    ],
  },
  {
    topic: 'Cognitive flexibility',
    band: 'amber',
    title: 'The bridge is closed',
    minutes: 10,
    steps: [
      'Build a block road with a bridge. Have the child drive a toy to the end twice.',
      'Block the bridge and say, “It’s closed today. What’s another way to get there?”',
      'Wait before hinting, and try the child’s idea. Then let them close a road on you.',
    ],
  },
  {
    topic: 'Cognitive flexibility',
    band: 'amber',
    title: 'Trade the squiggle',
    minutes: 10,
    steps: [
      'Draw a squiggle and ask, “What could this be?” The child adds a few lines to show you.',
      'Turn the page upside down and ask, “What could it be now?” Add a part to fit the new idea.',
      'Trade a fresh squiggle back and forth. When surprised, say, “I didn’t plan that. I can use it.”',
    ],
  },
  {
    topic: 'Cognitive flexibility',
    band: 'green',
    title: 'Another odd one out',
    minutes: 10,
    steps: [
      'Lay out four things, such as a red crayon, a red block, a pencil and a leaf.',
      'Ask, “Which doesn’t belong? Why?” Then say, “Now make a different one the answer.”',
      'Keep going until each has been the odd one. Have the child collect four to puzzle you.',
    ],
  },
  {
    topic: 'Cognitive flexibility',
    band: 'green',
    title: 'Tell the wolf’s side',
    minutes: 10,
    steps: [
      'Look through a story the child knows. Pick a character who isn’t the hero, like the wolf.',
      'Interview the child as that character: “What did you want? What really happened?”',
      'Have them change chairs and answer as the hero. Ask for an ending that both would like.',
    ],
  },
  {
    topic: 'Cognitive flexibility',
    band: 'green',
    title: 'Animal, food, animal',
    minutes: 5,
    steps: [
      'Roll a ball back and forth. With each roll, the child names an animal, then a food, by turns.',
      'Once it flows, change one group without stopping: “Now it’s animals and clothes.”',
      'Add a third group, or let the child call the changes and catch your mix-ups.',
    ],
  },
];
