import { partAOf } from '../fidelity.js';
import * as forms from '../forms.js';
import { testCases } from './support/checks.js';

const wrongFields = (check) => (form) => Object.keys(check(form) ?? {}).join();
const letters = (count) => 'x'.repeat(count);

testCases('a note needs some text, within its limits', wrongFields(forms.noteProblems), [
  [{ title: ' ', body: '\n' }, 'title'],
  [{ body: 'Only a body' }, ''],
  [{ title: '🙂'.repeat(120), body: letters(10_000), attachmentIds: Array(10) }, ''],
  [{ title: letters(121), body: letters(10_001) }, 'title,body'],
  [{ title: 'Photos', attachmentIds: Array(11) }, 'attachmentIds'],
]);

testCases('over-long text is told its limit and how much to remove', forms.messageProblems, [
  [{ text: letters(2000) }, null],
  [{ text: letters(3500) }, { text: 'The text can be at most 2,000 characters. Remove 1,500.' }],
]);

testCases(
  'a decline’s five characters are counted after trimming',
  wrongFields(forms.declineProblems),
  [
    [{}, 'reason'],
    [{ reason: '  busy   ' }, 'reason'],
    [{ reason: 'Moved' }, ''],
  ],
);

const QUESTIONS = [
  { id: 'needed', required: true },
  { id: 'extra', required: false },
];
const walkthroughProblems = ({ ratings, answer }) =>
  forms.walkthroughProblems(
    { partA: partAOf(ratings), partB: [{ questionId: 'needed', answer }] },
    QUESTIONS,
  );

testCases(
  'a walkthrough’s gaps come in order, and 0 is a rating',
  wrongFields(walkthroughProblems),
  [
    [{ ratings: [0, 0, 0, 0, 0], answer: 'Yes' }, ''],
    [{ ratings: [0, 1, null, 3, 3], answer: 'Yes' }, 'Materials'],
    [{ ratings: [null, 1, 2, 3], answer: ' ' }, 'Time,Interactions,needed'],
  ],
);

const INCIDENT = { studentId: 'Ann', type: 'Hitting', behavior: 'Hit a peer' };
const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

testCases(
  'an incident needs a child, a type, a behavior and no future time',
  wrongFields(forms.incidentProblems),
  [
    [{}, 'studentId,type,behavior'],
    [{ ...INCIDENT, at: inMinutes(2) }, ''],
    [{ ...INCIDENT, at: inMinutes(600) }, 'at'],
  ],
);
