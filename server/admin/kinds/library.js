// A school's own strategies, activities and questions, shaped like the starter library's entries.
import { FOI_DOMAINS } from '@transom/domain/fidelity';
import { BANDS } from '@transom/domain/figures';
import { journeyStage, keyword, writeYesOrNo, yesOrNo } from '../cells/keywords.js';
import { wholeNumberFrom, withUnit } from '../cells/numbers.js';
import { list, paragraph, phrase, writeList } from '../cells/text.js';
import { Unreadable } from '../refusal.js';
import { shelfKind } from './shelf.js';

const LONGEST_MINUTES = 480;

// An entry with no topic is a general one, for any skill or EF domain that has none of its own.
const topic = (synonyms) => ({ required: true, read: phrase, synonyms });
const title = (synonyms) => ({ required: true, identifies: true, read: phrase, synonyms });
const steps = { required: true, read: list, write: writeList, synonyms: ['what to do'] };
const minutes = {
  clearable: true,
  read: withUnit(/min(ute)?s?\.?/, wholeNumberFrom(1, LONGEST_MINUTES)),
  synonyms: ['mins'],
};

const foiDomain = keyword(FOI_DOMAINS);

/** A teaching practice is only ever chosen by its FOI domain. */
function checkStrategy(run, row, strategy) {
  if (strategy.kind !== 'practice') return strategy;
  const domain = foiDomain(strategy.topic ?? '');
  if (domain instanceof Unreadable) {
    run.problem(row, 'topic', `a teaching practice’s topic is an FOI domain, and ${domain.cause}`);
  }
  return { ...strategy, topic: domain };
}

export const strategies = shelfKind({
  shelf: 'strategies',
  matchedBy: ['topic', 'kind', 'title'],
  neededWhenNew: ['steps'],
  check: checkStrategy,
  columns: {
    topic: topic(['skill', 'domain']),
    kind: {
      required: true,
      identifies: true,
      read: keyword(['wholeClass', 'smallGroup', 'extension', 'practice'], {
        wholeClass: ['whole group'],
        practice: ['teaching practice'],
      }),
      synonyms: ['type'],
    },
    title: title(['strategy', 'name']),
    steps,
    minutes,
    frequency: { clearable: true, read: phrase, synonyms: ['how often'] },
    look_for: {
      field: 'lookFor',
      clearable: true,
      read: paragraph,
      synonyms: ['what to look for'],
    },
  },
});

export const activities = shelfKind({
  shelf: 'activities',
  matchedBy: ['topic', 'band', 'title'],
  neededWhenNew: ['steps'],
  columns: {
    topic: topic(['ef', 'ef domain', 'domain']),
    band: {
      required: true,
      identifies: true,
      read: keyword(BANDS, { amber: ['yellow'] }),
      synonyms: ['color', 'colour'],
    },
    title: title(['activity', 'name']),
    steps,
    minutes,
  },
});

function choices(text) {
  const items = list(text);
  if (items instanceof Unreadable) return items;
  if (items.length > 1 && new Set(items).size === items.length) return items;
  return new Unreadable('give two or more different choices with | between them, as in Yes|No.');
}

export const questions = shelfKind({
  shelf: 'questions',
  matchedBy: ['stage', 'question'],
  columns: {
    stage: { required: true, identifies: true, read: journeyStage, synonyms: ['journey stage'] },
    question: {
      field: 'text',
      required: true,
      identifies: true,
      read: paragraph,
      synonyms: ['text', 'question text'],
    },
    required: { empty: false, read: yesOrNo(['required'], ['optional']), write: writeYesOrNo },
    choices: {
      empty: [],
      clearable: true,
      read: choices,
      write: writeList,
      synonyms: ['options', 'answers'],
    },
  },
});
