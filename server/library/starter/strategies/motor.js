export const MOTOR = [
  {
    topic: 'Motor',
    kind: 'wholeClass',
    title: 'Wake up your hands',
    steps: [
      'Before table work, stand at a wall. Say, “Flat hands. Push the wall away,” and count to ten.',
      'Give each child a lump of dough. Show each move: “Squeeze it, roll a snake, pinch spikes down its back.”',
      'Swap the dough for short crayons. Draw big lines and circles while the other hand holds the paper.',
    ],
    minutes: 6,
    frequency: 'daily',
    lookFor:
      'Every child has dough in hand and squeezes, rolls or pinches it before drawing or writing begins.',
  },
  {
    topic: 'Motor',
    kind: 'wholeClass',
    title: 'Take the tape trail',
    steps: [
      'Tape a line, a zigzag and three squares on the floor between the rug and the tables.',
      'Send children along it a few steps apart: “Heel to toe, tiptoe the zigzag, jump the squares.”',
      'Offer a hand, or let children wheel the route. Each week, change one part to a hop or a side step.',
    ],
    minutes: 5,
    frequency: 'daily',
    lookFor:
      'Children balance, jump or steer along a taped path on their way to the next activity.',
  },
  {
    topic: 'Motor',
    kind: 'smallGroup',
    title: 'Feed the hungry cup',
    steps: [
      'Draw a face on a cup for each child. Have them tear scrap paper and crumple it into ten “berries.”',
      'Show how to lift one with a clothespin: “Thumb on one side, fingers on the other. Squeeze, let go.”',
      'Feed the cup one berry at a time, with no racing. If the pin is too stiff, use thumb and fingertip.',
    ],
    minutes: 8,
    frequency: '3 times a week',
    lookFor: 'Children pick up paper balls with a pinch while their other hand steadies the cup.',
  },
  {
    topic: 'Motor',
    kind: 'extension',
    title: 'Cut, fold and build a town',
    steps: [
      'Set out paper, scissors and tape. Show how to fold a sheet in four and tape it into standing walls.',
      'Say, “Your building needs a door that opens and one round window.” Have them draw before they cut.',
      'Add winding paper roads, cut along a drawn line. Say, “Scissors point ahead. Turn the paper.”',
    ],
    minutes: 20,
    frequency: 'twice a week',
    lookFor: 'Children cut along curves by turning the paper, and line up edges before they fold.',
  },
];
