import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dateReader } from '../../admin/cells/dates.js';
import { grade } from '../../admin/cells/grades.js';
import { score } from '../../admin/cells/numbers.js';
import { email, personName } from '../../admin/cells/text.js';
import { Unreadable } from '../../admin/refusal.js';

function assertReads(read, readable, unreadable = []) {
  for (const [text, value] of Object.entries(readable)) assert.equal(read(text), value);
  for (const text of unreadable) assert.ok(read(text) instanceof Unreadable, text);
}

const datesAmong = (texts, dateOrder) =>
  dateReader(texts, { dateOrder, timeZone: 'America/Chicago' });

test('dates that can mean only one day', () => {
  const forms = [
    '2026/9/14',
    '20260914',
    '9/14/26',
    '14.09.2026',
    'Sept. 14, 2026',
    '14 SEP 2026',
    '46279.5',
  ];
  assertReads(datesAmong([]), Object.fromEntries(forms.map((text) => [text, '2026-09-14'])), [
    '2026-02-30',
    '13/13/2026',
    '0000-01-01',
    '9/14',
    'Sep-26',
    '2026',
    '62',
    '22-02-11',
    '03/04/2026',
  ]);
});

test('a time with an offset falls on the school’s day', () => {
  assertReads(datesAmong([]), { '2026-09-15T02:30:00Z': '2026-09-14' });
});

test('a file’s own dates settle their order, unless they contradict each other', () => {
  assertReads(datesAmong(['09/14/2026']), { '10/02/2026': '2026-10-02' });
  assertReads(datesAmong(['14/09/2026']), { '10/02/2026': '2026-02-10' });
  assertReads(datesAmong(['14/09/2026', '09/14/2026']), { '05/05/2026': '2026-05-05' }, [
    '10/02/2026',
  ]);
  assertReads(datesAmong([], 'dmy'), { '10/02/2026': '2026-02-10' }, ['09/14/2026']);
});

test('scores', () => {
  assertReads(score, { 0: 0, '-0': 0, '49,96': 49.96, '62 %': 62, '6.2E+01': 62, 100: 100 }, [
    '100.01',
    '-1',
    '1,234',
    '1.2.3',
    '0x10',
    '6 2',
    'Infinity',
    '<50',
    '-',
  ]);
});

test('grades', () => {
  const forms = {
    PK3: 'Pre-K 3',
    tk: 'TK',
    '00': 'K',
    'Grade 2': '2',
    '2nd grade': '2',
    '07': '7',
    'Pre-K/K': 'Pre-K–K',
    '1-2': '1–2',
  };
  assertReads(grade, forms, ['13', '2-Jan', 'Maple']);
  for (const stored of Object.values(forms)) assert.equal(grade(stored), stored);
});

test('names, which read the same a second time', () => {
  const forms = {
    'de la Cruz,Ana María': 'Ana María de la Cruz',
    'Sam Ortiz, Jr.': 'Sam Ortiz, Jr.',
    'Ortiz, Jr., Sam': 'Sam Ortiz Jr.',
    'Ortiz, Sam, III': 'Sam Ortiz III',
  };
  assertReads(personName, forms, ['--', 'x'.repeat(201)]);
  for (const stored of Object.values(forms)) assert.equal(personName(stored), stored);
});

test('addresses', () => {
  assertReads(email, { 'Dana.W@Example.org': 'dana.w@example.org' }, ['dana@school', 'Dana W']);
});
