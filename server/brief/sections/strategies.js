import { STRATEGY_KIND_LABELS } from '@transom/domain/profile/strategies';
import { NO_STRATEGIES } from '@transom/domain/profile/wording';
import { listed } from '@transom/domain/text';
import { columns, panel } from '../page/blocks.js';
import { COLOR, TYPE } from '../page/look.js';
import { card, list } from '../page/parts.js';
import { text } from '../page/text.js';
import { childName } from './childName.js';
import { marked, strategyPanel } from './strategy.js';

const ALWAYS_NAMED = 6;

const strip = (kind, block) =>
  panel(
    columns([text(STRATEGY_KIND_LABELS[kind], TYPE.label), block], { shares: ['own', 1], gap: 10 }),
    {
      fill: COLOR.row,
      padding: [4, 8],
    },
  );

/** The group is drawn from the children who need improvement, whom the page lists already. */
function describeGroup(group, needsImprovement) {
  const others = needsImprovement.filter((child) => !group.includes(child));
  if (group.length <= Math.max(ALWAYS_NAMED, others.length)) return listed(group.map(childName));
  const except = others.length > 0 ? `, except ${listed(others.map(childName))}` : '';
  return `The children listed under Needs improvement${except}`;
}

export function strategiesCard({ strategies, needsImprovement, names }) {
  const own = strategies.filter(({ kind }) => kind === 'school');
  const fromLibrary = strategies.filter((strategy) => !own.includes(strategy));
  const grouped = strategies.flatMap(({ studentIds }) => studentIds);
  const group = needsImprovement.filter(({ id }) => names && grouped.includes(id));
  return card('Recommended strategies', null, [
    strategies.length === 0 && text(NO_STRATEGIES, TYPE.quiet),
    own.length > 0 && strip('school', list(own.map(({ title }) => marked('•', title)))),
    fromLibrary.length > 0 && columns(fromLibrary.map(strategyPanel)),
    group.length > 0 &&
      strip('smallGroup', text(describeGroup(group, needsImprovement), TYPE.body)),
  ]);
}
