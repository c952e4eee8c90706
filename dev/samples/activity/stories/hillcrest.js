import { aboutChild, absence, incident } from '../childEvents.js';
import { inRoom, note, walkthrough } from '../roomEvents.js';
import { ago } from '../when.js';

const robin = inRoom('Robin', [
  walkthrough(ago(15, '10:30'), {
    stage: 2,
    ratings: [2, 2, 2, 1, 3],
    answers: [
      'Said only',
      '2 to 4 minutes',
      'Handwashing was smooth. Taking turns to speak on the rug needed the most reminders.',
      'Praise',
    ],
  }),
  aboutChild('Tyrell Robinson', [
    incident(
      ago(15, '10:50'),
      ['Hitting or pushing', 'Waiting', 'Talked it through'],
      'Pushed past a classmate to reach the tricycles.',
    ),
    absence(ago(6, '08:40'), 'Ear infection.'),
  ]),
  note(ago(15, '15:10'), {
    title: 'Turn-taking in Robin',
    body: 'Twelve children share three tricycles. Paula would like a sand timer and a sign-up board with photos.',
  }),
]);

const heron = inRoom('Heron', [
  walkthrough(ago(15, '13:15'), {
    stage: 3,
    ratings: [3, 3, 2, 3, 3],
    answers: [
      'All three',
      'Waited or hinted',
      'A boy lost count at twelve, lined up his shells and started over by himself.',
      'Children',
    ],
  }),
]);

export const HILLCREST_ROOMS = [...robin, ...heron];
