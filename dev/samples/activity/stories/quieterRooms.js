// Riverbend's other rooms. Magnolia's walkthrough is overdue, and Aspen has never had one.
import { aboutChild, absence, enrollment, incident, visit } from '../childEvents.js';
import { inRoom, note, observation, walkthrough } from '../roomEvents.js';
import { ago, ahead } from '../when.js';

const hazel = inRoom('Hazel', [
  walkthrough(ago(46, '09:30'), {
    stage: 3,
    ratings: [2, 3, 2, 2, 3],
    answers: [
      'Couldn’t ask',
      'Waited or hinted',
      'A boy handed over the “more” card, and Inés said, “More bubbles,” and waited for him to try it.',
      'Adults',
    ],
  }),
  walkthrough(ago(12, '09:35'), {
    stage: 3,
    ratings: [2, 3, 3, 3, 3],
    answers: [
      'One or two',
      'Waited or hinted',
      'A girl moved her photo to the next activity and said, “Paint now,” without a prompt.',
      'About equal',
      'Two children are ready to choose from three pictures.',
    ],
  }),
  aboutChild('Femi Balogun', [
    incident(
      ago(34, '11:05'),
      ['Throwing things', 'Told no', 'Calm corner'],
      'Threw his cup when the adult didn’t understand what he was pointing to.',
    ),
    incident(
      ago(23, '11:10'),
      ['Tantrum', 'Told no', 'Offered a choice'],
      'Screamed at snack until he was shown the choice board.',
      'Marcus',
    ),
    enrollment(ago(22, '10:00'), 'Helen'),
    visit(ago(18, '10:45'), { by: 'Helen', booked: ago(22, '10:05') }),
    visit(ahead(7, '10:45'), { by: 'Helen', booked: ago(7, '09:40') }),
    absence(ago(9, '08:50'), 'Speech evaluation.'),
  ]),
]);

const oak = inRoom('Oak', [
  walkthrough(ago(64, '10:40'), {
    stage: 4,
    ratings: [3, 3, 2, 3, 2],
    answers: [
      'Most',
      'Children, with help',
      'Early finishers wrote a harder problem for a partner while Miriam retaught a group of four.',
      'When asked',
    ],
  }),
  walkthrough(ago(17, '10:45'), {
    by: 'Marcus',
    stage: 5,
    ratings: [3, 3, 3, 3, 3],
    answers: [
      'They keep going',
      'Yes, unprompted',
      'The closing circle. Children name a mistake they made and what they will try tomorrow.',
      'Throughout',
      'A child now runs the timer and calls the transitions.',
    ],
  }),
]);

const magnolia = inRoom('Magnolia', [
  walkthrough(ago(76, '13:30'), {
    stage: 3,
    ratings: [2, 2, 1, 2, 2],
    answers: [
      'One or two',
      'Gave the answer',
      'A boy waited most of the two minutes for a pair of scissors.',
      'Adults',
    ],
  }),
  walkthrough(ago(30, '13:35'), {
    stage: 3,
    ratings: [2, 2, 2, 2, 3],
    answers: [
      'All three',
      'Waited or hinted',
      'A girl explained her pattern clearly, but shook out her hand twice while copying it.',
      'About equal',
      'Thicker pencils, or tiles to place, for the children who tire of writing.',
    ],
  }),
]);

const willow = inRoom('Willow', [
  walkthrough(ago(14, '10:30'), {
    stage: 2,
    ratings: [2, 1, 2, 2, 3],
    answers: [
      'Said and showed',
      '2 to 4 minutes',
      'The greeting song drew everyone in. Story time, beside the open hall door, needed the most reminders.',
      'Praise',
      '“I’ll know you’re ready when I see your eyes.”',
    ],
  }),
]);

const laurel = inRoom('Laurel', [
  walkthrough(ago(18, '09:25'), {
    by: 'Marcus',
    stage: 1,
    ratings: [2, 2, 2, 2, 1],
    answers: [
      'Posted and used',
      'Most',
      'Daniel was reading aloud. The children were quiet and answered in single words.',
      'All ready',
      'Cover for two mornings, so that he can begin Round 3.',
    ],
  }),
  observation(ago(7, '08:15'), {
    by: 'Marcus',
    request: 'Who gets to talk during story time, and for how long?',
    responses: [
      [
        ago(6, '09:50'),
        'Marcus',
        'Five children answered all twelve questions. The one turn-and-talk got nearly everyone speaking.',
      ],
    ],
  }),
]);

const redwood = inRoom('Redwood', [
  walkthrough(ago(72, '11:00'), {
    stage: 1,
    ratings: [1, 2, 1, 2, 2],
    answers: [
      'Posted, not used',
      'Most',
      'Finishing a spelling test that had run into program time.',
      'Missed the start',
    ],
  }),
  walkthrough(ago(8, '13:50'), {
    stage: 2,
    ratings: [2, 2, 2, 2, 2],
    answers: [
      'Said and showed',
      'Under 2 minutes',
      'Partner work began at once. Putting the base-ten blocks away took three reminders.',
      'Praise',
    ],
  }),
]);

const wholeSchool = [
  note(ago(6, '16:20'), {
    by: 'Marcus',
    visibility: 'public',
    title: 'Round 3: who still needs cover',
    body: 'Magnolia and Laurel haven’t started, and Willow has only a few results in. Aspen still needs its baseline. The library is free for testing every morning until 10.',
  }),
  note(ago(1, '16:30'), {
    title: 'For the next staff meeting',
    body: 'Open with Juniper’s growth.\nTen minutes on transitions: most of our incidents start there or in a line.\nAsk who would like to visit another room.\nI still owe Magnolia and Aspen a walkthrough.',
  }),
];

export const QUIETER_ROOMS = [hazel, oak, magnolia, willow, laurel, redwood, wholeSchool].flat();
