import { JOURNEY_STAGES } from '@transom/domain/classrooms';
import { quoted, Unreadable } from '../refusal.js';
import { wholeNumberFrom } from './numbers.js';
import { spellingKey } from './text.js';

/** A reader of one of `values`, in any case or spacing. `synonyms` lists other words by value. */
export function keyword(values, synonyms = {}) {
  const byWord = new Map(
    values.flatMap((value) =>
      [value, ...(synonyms[value] ?? [])].map((word) => [spellingKey(word), value]),
    ),
  );
  return (text) =>
    byWord.get(spellingKey(text)) ??
    new Unreadable(`${quoted(text)} is not one of: ${values.join(', ')}.`);
}

/** A reader of true or false, which also takes the column's own words for them. */
export function yesOrNo(yesWords, noWords) {
  const read = keyword(['yes', 'no'], {
    yes: ['y', 'true', 't', '1', '1.0', ...yesWords],
    no: ['n', 'false', 'f', '0', '0.0', ...noWords],
  });
  return (text) => {
    const word = read(text);
    return word instanceof Unreadable ? word : word === 'yes';
  };
}

export const writeYesOrNo = (value) => (value === null ? null : value ? 'yes' : 'no');

const stageNumber = wholeNumberFrom(JOURNEY_STAGES[0], JOURNEY_STAGES.at(-1));

export const journeyStage = (text) => stageNumber(text.replace(/^stage\s*/i, ''));
