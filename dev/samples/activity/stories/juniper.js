// The school's success: an early focus on materials, and High Fidelity since.
import { aboutChild, absence } from '../childEvents.js';
import { DOT_PLATES } from '../pictures.js';
import { focus, inRoom, note, walkthrough } from '../roomEvents.js';
import { ago } from '../when.js';

export const JUNIPER = inRoom('Juniper', [
  walkthrough(ago(82, '10:15'), {
    stage: 2,
    ratings: [2, 2, 1, 2, 3],
    answers: [
      'Said and showed',
      '2 to 4 minutes',
      'Coming to the rug was quick. With one set of counters for the class, turn-taking needed constant reminders.',
      'Praise',
    ],
  }),
  focus(ago(81, '15:30'), { topic: 'Materials', ended: ago(57, '15:30') }),
  walkthrough(ago(70, '10:10'), {
    stage: 3,
    ratings: [2, 2, 2, 2, 3],
    focusSeen: 'partly',
    answers: [
      'One or two',
      'Waited or hinted',
      'A girl counted out six cubes and had her partner check. Two pairs were still waiting for a cup.',
      'About equal',
    ],
  }),
  walkthrough(ago(58, '10:20'), {
    stage: 3,
    ratings: [2, 3, 3, 2, 3],
    focusSeen: 'seen',
    answers: [
      'All three',
      'Waited or hinted',
      'A boy took the labeled tray from the shelf and taught the game to a friend.',
      'Children',
    ],
  }),
  walkthrough(ago(9, '13:15'), {
    stage: 4,
    ratings: [3, 3, 3, 2, 3],
    answers: [
      'Most',
      'The children',
      'Pairs had plates with up to five dots or up to ten, and swapped when they felt ready.',
      'When asked',
      'At snack a child said, “Three and two, so I have five crackers.”',
    ],
    comments: [
      [ago(8, '08:30'), 'Helen', 'Would Keisha be willing to host a few of the newer teachers?'],
      [ago(8, '15:15'), 'Dana', 'She said yes, one at a time. Tom first.'],
    ],
  }),
  note(ago(9, '15:50'), {
    visibility: 'public',
    title: 'Dot plates worth borrowing',
    body: 'Keisha made these from paper plates and stickers. She shows one for three seconds and asks, “How did you see it?” Early math is still Juniper’s lowest skill, but it has risen every round.',
    picture: DOT_PLATES,
  }),
  aboutChild('Sofia Martinez', [absence(ago(7, '08:30'), 'Out with a cold.')]),
]);
