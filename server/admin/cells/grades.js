import { fold } from '@transom/domain/text';
import { quoted, Unreadable } from '../refusal.js';

const NAMED_GRADES = {
  Infant: /^infants?$/,
  Toddler: /^toddlers?$/,
  Preschool: /^(ps|preschool)$/,
  'Pre-K': /^(pk|prek|prekg|prekinder|prekindergarten)$/,
  'Pre-K 3': /^(pk|prek)3$/,
  'Pre-K 4': /^(pk|prek)4$/,
  TK: /^(tk|transitionalkindergarten)$/,
  K: /^(k|kg|kn|kf|kdg|kinder|kindergarten|00?)$/,
  1: /^(first|one)$/,
  2: /^(second|two)$/,
  3: /^(third|three)$/,
  4: /^(fourth|four)$/,
  5: /^(fifth|five)$/,
  Mixed: /^(mixed|mixedage|multiage|ungraded|ug)$/,
};

function singleGrade(text) {
  const bare = text.replace(/grades?|^gr?\.?(?= ?\d)/, '').trim();
  const [, number] = bare.match(/^0?([1-9]|1[0-2])(st|nd|rd|th|\.0+)?$/) ?? [];
  const word = bare.replace(/[\s._\p{Pd}]/gu, '');
  return number ?? Object.keys(NAMED_GRADES).find((name) => NAMED_GRADES[name].test(word));
}

/** Two grades that share a room, as in K/1 or K-1. */
function gradeSpan(text) {
  for (const { index } of text.matchAll(/[/&\p{Pd}]/gu)) {
    const ends = [text.slice(0, index), text.slice(index + 1)].map(singleGrade);
    // A spreadsheet would turn 1/2 or 1-2 into a date, but leaves 1–2 alone.
    if (ends.every(Boolean)) return ends.join('–');
  }
}

const LONGEST_GRADE = 60;

export function grade(text) {
  const plain = fold(text.slice(0, LONGEST_GRADE));
  return (
    singleGrade(plain) ??
    gradeSpan(plain) ??
    new Unreadable(
      `${quoted(text)} is not a grade. Use Infant, Toddler, Preschool, Pre-K, TK, K, 1 to 12, Mixed, or two such as K/1.`,
    )
  );
}
