// A new teacher's room with falling scores, where a focus on time has begun to take hold.
import { aboutChild, absence, incident, request, visit } from '../childEvents.js';
import { focus, inRoom, note, observation, walkthrough } from '../roomEvents.js';
import { ago, ahead } from '../when.js';

const ben = aboutChild('Ben Adeyemi', [
  absence(ago(20, '08:50'), 'Out of town with family.'),
  absence(ago(19, '08:45'), 'Out of town with family.'),
  incident(
    ago(11, '08:15'),
    ['Tantrum', 'Drop-off', 'Calm corner'],
    'Cried at the door for twenty minutes after his father left.',
  ),
  incident(
    ago(6, '08:25'),
    ['Shutting down', 'Drop-off', 'Offered a choice'],
    'Kept his coat and backpack on and sat by the window until snack.',
    'Marcus',
  ),
  incident(
    ago(3, '08:10'),
    ['Tantrum', 'Drop-off', 'Family contacted'],
    'Cried and held on to the door frame. It took half an hour for him to settle.',
  ),
  request(ago(2, '11:50'), {
    reason:
      'Long crying spells after drop-off since he came back from a family trip. He misses most of the first hour.',
  }),
]);

const cora = aboutChild('Cora Walsh', [
  incident(
    ago(27, '11:20'),
    ['Throwing things', 'Waiting', 'Calm corner'],
    'Threw her lunch box after several minutes in line.',
  ),
  incident(
    ago(18, '11:15'),
    ['Hitting or pushing', 'Waiting', 'Talked it through'],
    'Pushed two children to get to the front of the line.',
  ),
  incident(
    ago(5, '11:25'),
    ['Refusal', 'Waiting', 'Offered a choice'],
    'Sat down in the lunch line and wouldn’t move. Got up to carry the basket.',
  ),
  request(ago(17, '15:15'), {
    reason: 'Cora started the year well, but now loses her temper whenever the class has to wait.',
    approved: ago(16, '08:05'),
  }),
  visit(ago(12, '11:00'), { booked: ago(16, '13:00'), status: 'cancelled' }),
  absence(ago(12, '08:40'), 'Stomach bug.'),
  visit(ago(9, '11:00'), { booked: ago(12, '11:30') }),
  visit(ahead(1, '11:00'), { booked: ago(9, '12:10') }),
]);

export const CEDAR = inRoom('Cedar', [
  ben,
  cora,
  aboutChild('Liam O’Connell', [
    incident(
      ago(29, '13:40'),
      ['Hitting or pushing', 'Peer conflict', 'Talked it through'],
      'Elbowed a classmate over a place on the rug.',
      'Marcus',
    ),
    incident(
      ago(8, '11:10'),
      ['Throwing things', 'Waiting', 'Redirected'],
      'Tossed counters across the table while the teacher looked for the activity cards.',
    ),
    incident(
      ago(2, '09:20'),
      ['Left the group', 'Waiting', 'Redirected'],
      'Left the rug for the sand table before the lesson had started.',
    ),
  ]),
  walkthrough(ago(84, '09:00'), {
    stage: 1,
    ratings: [1, 2, 1, 2, 2],
    answers: [
      'Posted and used',
      'About half',
      'Morning meeting. The older children were joining in and the younger ones were restless.',
      'Some ready',
    ],
  }),
  walkthrough(ago(50, '09:10'), {
    by: 'Marcus',
    stage: 1,
    ratings: [1, 1, 1, 1, 2],
    answers: [
      'Posted, not used',
      'About half',
      'Tom was setting up two activities, one for each grade, while the class waited on the rug.',
      'Not ready',
    ],
  }),
  walkthrough(ago(16, '09:05'), {
    stage: 1,
    ratings: [0, 1, 1, 1, 2],
    answers: [
      'Posted, not used',
      'Few or none',
      'Free play, twenty minutes into program time. Tom said breakfast ran late, as it does most days.',
      'Not ready',
      'A second adult from 8:45 to 9:15, so that clearing breakfast doesn’t fall to him.',
    ],
    comments: [
      [
        ago(16, '12:30'),
        'Priya',
        'Nearly everything I see in Cedar starts while children are waiting. I would fix the schedule before anything else.',
      ],
      [
        ago(15, '08:00'),
        'Dana',
        'Tom and I settled on ten minutes right after breakfast, every day. The floater will clear the tables.',
      ],
    ],
  }),
  focus(ago(16, '15:45'), { topic: 'Time', review: ahead(5) }),
  walkthrough(ago(11, '09:00'), {
    stage: 1,
    ratings: [0, 1, 1, 1, 2],
    focusSeen: 'notYet',
    answers: [
      'Posted, not used',
      'About half',
      'Still wiping tables. The floater had been pulled to cover another room.',
      'Some ready',
      'Keep the floater’s half hour off the cover list.',
    ],
  }),
  walkthrough(ago(7, '09:00'), {
    by: 'Marcus',
    stage: 1,
    ratings: [1, 1, 1, 1, 2],
    focusSeen: 'partly',
    answers: [
      'Posted and used',
      'About half',
      'Gathering for a stop-and-go game. It is on the schedule now, but began eight minutes late.',
      'Some ready',
    ],
  }),
  walkthrough(ago(3, '09:00'), {
    stage: 1,
    ratings: [1, 2, 1, 1, 2],
    focusSeen: 'seen',
    answers: [
      'Posted and used',
      'About half',
      'A child pointed to the schedule and called, “It’s time.” The game began on the dot, but ended after six minutes.',
      'Some ready',
      'A morning in Juniper, to see how Keisha keeps a game going.',
    ],
    comments: [
      [
        ago(3, '13:25'),
        'Helen',
        'Good to see it start on time. I can take Tom’s class for the Juniper visit.',
      ],
    ],
  }),
  observation(ago(14, '08:20'), {
    request: 'How long do children wait between the end of centers and leaving for lunch?',
    responses: [
      [
        ago(14, '11:30'),
        'Dana',
        'Eleven minutes. Everyone lines up first, then washes hands one at a time.',
      ],
      [
        ago(4, '11:30'),
        'Dana',
        'Seven minutes, with tables sent to the sink one by one. The line is still the hard part.',
      ],
    ],
  }),
  note(ago(2, '16:10'), {
    by: 'Marcus',
    visibility: 'shared',
    sharedWith: ['Dana'],
    title: 'Before you meet with Tom',
    body: 'He has seen the Round 3 scores and is taking them hard. I would open with the on-time starts. He is also planning every lesson twice, once for each grade, and nobody has told him that he doesn’t have to.',
  }),
]);
