// Flat scores and long lessons. One child is enrolled, and one request was declined.
import { aboutChild, absence, incident, recommendation, request, visit } from '../childEvents.js';
import { inRoom, observation, walkthrough } from '../roomEvents.js';
import { ago, ahead } from '../when.js';

const jonah = aboutChild('Jonah Weiss', [
  incident(
    ago(25, '13:15'),
    ['Refusal', 'Asked to do a task', 'Talked it through'],
    'Crumpled his writing page and said he was bad at it.',
    'Marcus',
  ),
  incident(
    ago(21, '13:25'),
    ['Refusal', 'Asked to do a task', 'Family contacted'],
    'Sat under his desk for the whole writing block.',
  ),
  incident(
    ago(10, '13:10'),
    ['Shutting down', 'Asked to do a task', 'Offered a choice'],
    'Pulled up his hood and didn’t answer. Later chose to draw his story first.',
  ),
  request(ago(21, '15:25'), {
    reason: 'Jonah used to volunteer for everything. Now he shuts down as soon as writing begins.',
    approved: ago(20, '07:55'),
  }),
  visit(ago(15, '13:00'), { booked: ago(19, '09:00') }),
  visit(ago(6, '13:00'), { booked: ago(15, '14:10') }),
  visit(ahead(4, '13:00'), { booked: ago(6, '14:15') }),
  recommendation(ago(5, '14:20'), {
    primaryFunctions: ['Escape from difficult tasks'],
    secondaryFields: { 'Most likely': 'Independent writing after lunch' },
    preferredReinforcer: 'Reading his comic to a kindergarten buddy',
    strengths: 'Tells detailed, funny stories aloud and draws with care.',
    areasOfFocus: 'Starting a task that he might get wrong, and asking for help or a short break.',
    interventionsAttempted: 'Finishing at recess made it worse. Drawing first has helped twice.',
  }),
  absence(ago(13, '08:35'), 'Eye exam.'),
]);

export const SYCAMORE = inRoom('Sycamore', [
  jonah,
  aboutChild('Sofia Martinez', [
    incident(
      ago(16, '13:45'),
      ['Left the group', 'Waiting', 'Redirected'],
      'Got up three times during the read-aloud to sharpen a pencil.',
      'Marcus',
    ),
    request(ago(14, '15:05'), {
      reason: 'Sofia drifts off and leaves her seat during whole-group lessons.',
      declined: ago(12, '15:30'),
      declineReason:
        'Half the class drifts at the same point in the lesson. Let’s try shorter lessons for a month, and ask again if Sofia still stands out.',
    }),
  ]),
  walkthrough(ago(66, '13:05'), {
    stage: 2,
    ratings: [2, 1, 2, 1, 1],
    answers: [
      'Said only',
      'Over 4 minutes',
      'Lining up was orderly. Getting started on seatwork took a reminder at every table.',
      'Correction',
    ],
  }),
  walkthrough(ago(13, '13:20'), {
    by: 'Marcus',
    stage: 2,
    ratings: [2, 2, 2, 1, 2],
    answers: [
      'Said and showed',
      '2 to 4 minutes',
      'Handing out folders is smooth now. The 25-minute rug lesson needed the most reminders.',
      'About equal',
      '“Take your time. I’ll come back to you.”',
    ],
    comments: [
      [
        ago(12, '09:10'),
        'Priya',
        'I see attention go at about the ten-minute mark too. A stretch break there might be all it takes.',
      ],
      [
        ago(12, '12:45'),
        'Marcus',
        'Neil is willing to split the lesson in two. I’ll look in again once he has tried it.',
      ],
    ],
  }),
  observation(ago(1, '08:05'), {
    request: 'With the lesson split in two, how many children are still following at the end?',
  }),
]);
