// A warm, growing room where spoken directions get lost. Mateo's request is waiting.
import { aboutChild, absence, incident, recommendation, request, visit } from '../childEvents.js';
import { DIRECTION_CARDS } from '../pictures.js';
import { inRoom, note, observation, walkthrough } from '../roomEvents.js';
import { ago, ahead } from '../when.js';

const mateo = aboutChild('Mateo Ruiz', [
  incident(
    ago(33, '10:10'),
    ['Left the group', 'Transition', 'Redirected'],
    'Stayed in the block area when the class moved to the rug, then hid behind the shelf.',
  ),
  incident(
    ago(24, '13:20'),
    ['Refusal', 'Asked to do a task', 'Offered a choice'],
    'Pushed the sorting tray away and put his head down. Chose the smaller tray after a minute.',
    'Marcus',
  ),
  incident(
    ago(17, '10:05'),
    ['Left the group', 'Transition', 'Redirected'],
    'Wandered to the cubbies during clean-up and began putting on his coat.',
  ),
  incident(
    ago(12, '11:35'),
    ['Tantrum', 'Told no', 'Calm corner'],
    'Cried on the floor for about five minutes when the trains had to be put away for lunch.',
  ),
  incident(
    ago(9, '10:15'),
    ['Left the group', 'Transition', 'Talked it through'],
    'Left the line for the playground. Said afterward that he didn’t know where they were going.',
  ),
  incident(
    ago(7, '14:10'),
    ['Throwing things', 'Transition', 'Calm corner'],
    'Threw two puzzle pieces when the clean-up song began. Nobody was hit.',
    'Marcus',
  ),
  incident(
    ago(6, '10:20'),
    ['Left the group', 'Transition', 'Talked it through'],
    'Ran into the hall as centers ended. The aide caught up with him at the water fountain.',
  ),
  incident(
    ago(4, '10:10'),
    ['Left the group', 'Transition', 'Family contacted'],
    'Ran into the hall again at clean-up and got as far as the library door.',
  ),
  incident(
    ago(1, '10:25'),
    ['Left the group', 'Waiting', 'Offered a choice'],
    'Slipped out of the handwashing line and crawled under the art table. Came out to hold the door.',
  ),
  absence(ago(15, '08:40'), 'Dentist appointment.'),
  request(ago(4, '15:10'), {
    reason:
      'Leaves the group at most transitions and has now run into the hall twice. Warnings and a buddy haven’t helped.',
    reminded: ago(1, '15:20'),
  }),
]);

const theo = aboutChild('Theo Marsh', [
  incident(
    ago(36, '09:40'),
    ['Hitting or pushing', 'Peer conflict', 'Talked it through'],
    'Pushed a classmate who reached for the dump truck.',
  ),
  incident(
    ago(32, '10:45'),
    ['Hitting or pushing', 'Waiting', 'Calm corner'],
    'Shoved the child ahead of him in line for the slide.',
  ),
  incident(
    ago(31, '09:35'),
    ['Hitting or pushing', 'Peer conflict', 'Family contacted'],
    'Hit a classmate on the arm when she moved his ramp.',
    'Marcus',
  ),
  incident(
    ago(14, '09:50'),
    ['Tantrum', 'Waiting', 'Redirected'],
    'Shouted and stamped while waiting for the sand timer, but kept his hands to himself.',
  ),
  request(ago(31, '15:00'), {
    reason: 'Pushes or hits when another child has something he wants, most days during centers.',
    approved: ago(30, '08:15'),
  }),
  visit(ago(26, '09:30'), { booked: ago(29, '11:00') }),
  visit(ago(19, '09:30'), { booked: ago(26, '11:15') }),
  visit(ago(8, '09:30'), { booked: ago(19, '11:10') }),
  visit(ahead(3, '09:30'), { booked: ago(8, '11:05') }),
  recommendation(ago(7, '13:30'), {
    primaryFunctions: ['Access to toys and activities', 'Peer attention'],
    secondaryFields: {
      'Most likely': 'Center time, when a favorite toy is in use',
      'Least likely': 'Small groups led by an adult',
      'Teach instead': 'Saying “Can I be next?” and turning the sand timer',
    },
    preferredReinforcer: 'A sticker on his chart',
    strengths:
      'Builds elaborate roads and likes to explain them. Is quick to comfort a classmate who is hurt.',
    areasOfFocus:
      'Asking for a turn in words, and waiting up to two minutes with something to hold.',
    interventionsAttempted:
      'Spoken reminders changed little. A sand timer and a turn list with photos have worked on most days.',
    revised: ago(3, '14:00'),
    revision: { preferredReinforcer: 'Five minutes with the ramp set and a friend he chooses' },
    shared: ago(2, '14:30'),
  }),
  absence(ago(11, '08:35'), 'Home with a fever.'),
  absence(ago(10, '08:30'), 'Still recovering.'),
]);

export const MAPLE = inRoom('Maple', [
  mateo,
  theo,
  aboutChild('Harper Quinn', [
    absence(ago(18, '08:45'), 'The family is moving house.'),
    absence(ago(17, '08:40'), 'The family is moving house.'),
    incident(
      ago(13, '08:20'),
      ['Shutting down', 'Drop-off', 'Talked it through'],
      'Sat by the cubbies through morning meeting and didn’t want to join.',
    ),
  ]),
  walkthrough(ago(88, '09:15'), {
    stage: 2,
    ratings: [1, 2, 1, 1, 2],
    answers: [
      'Said only',
      'Over 4 minutes',
      'Arrival was calm. Clean-up took four reminders and ate into the lesson.',
      'About equal',
    ],
  }),
  walkthrough(ago(62, '10:00'), {
    by: 'Marcus',
    stage: 2,
    ratings: [1, 2, 2, 1, 3],
    answers: [
      'Said only',
      '2 to 4 minutes',
      'Snack runs itself now. The move from centers to the rug still needs an adult at every table.',
      'Praise',
      '“You forgot, and then you looked at your friend to find out. That’s smart.”',
    ],
  }),
  walkthrough(ago(28, '09:20'), {
    stage: 3,
    ratings: [2, 2, 2, 1, 3],
    answers: [
      'One or two',
      'Gave the answer',
      'A boy at the pattern table did the first step, looked around, and asked, “Now what?”',
      'Adults',
    ],
  }),
  walkthrough(ago(5, '09:45'), {
    stage: 3,
    ratings: [2, 2, 3, 1, 3],
    answers: [
      'One or two',
      'Waited or hinted',
      'A girl fetched her scissors, then stood at the shelf. She had lost the other two directions.',
      'About equal',
      'Three spoken steps were too many for about half the class. Two, with pictures, would do.',
    ],
    comments: [
      [
        ago(5, '13:10'),
        'Priya',
        'This fits the Memory scores. Children who look off task in Maple have often just lost the second direction.',
      ],
      [
        ago(5, '15:40'),
        'Dana',
        'Agreed. Rosa is drawing two cards for clean-up. Could you watch that transition on your next visit?',
      ],
      [
        ago(1, '12:15'),
        'Priya',
        'Yes. I’ll stay through clean-up and count how many get to the rug without a reminder.',
      ],
    ],
  }),
  observation(ago(10, '08:10'), {
    request: 'How many children finish a two-step direction without being told again?',
    responses: [
      [
        ago(10, '10:20'),
        'Dana',
        'At clean-up, 8 of 19 did both steps. Most of the others did the first and stopped.',
      ],
      [
        ago(8, '10:25'),
        'Marcus',
        '13 of 20 today. Rosa had them say the directions back before anyone moved.',
      ],
    ],
    comments: [
      [
        ago(8, '12:40'),
        'Priya',
        'That is a big gain for ten seconds of rehearsal. Worth doing at every transition.',
      ],
    ],
  }),
  note(ago(3, '15:30'), {
    title: 'Rosa’s clean-up cards',
    body: 'One dot: books in the bin. Two dots: sit on the rug.\n\nThey hang above the children’s heads for now. Ask about moving them down, and get a set laminated.',
    picture: DIRECTION_CARDS,
  }),
  note(ago(4, '16:05'), {
    about: 'Mateo Ruiz',
    title: 'Call with Mateo’s mother',
    body: 'She sees the same at home when plans change without warning. Counting down from five helps there. She would welcome a consultation, and is easiest to reach after 3:30.',
  }),
]);
