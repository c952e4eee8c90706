import { NEEDS_IMPROVEMENT_BELOW, SHARP_FALL_POINTS, showScore } from '@transom/domain/figures';
import { countedChildren, dotted, isOrAre, listed } from '@transom/domain/text';
import { columns, drawing, panel, sized, stack } from '../page/blocks.js';
import { COLOR, TONE, TYPE } from '../page/look.js';
import { card, headline, moreInApp } from '../page/parts.js';
import { text } from '../page/text.js';
import { childName } from './childName.js';

const TITLE = 'Needs improvement';
const DOT_ROOM = 15;
const MOST_NAMED = 40;
const MOST_WITH_DETAIL = 6;
const MOST_IN_TWO_COLUMNS = 10;

export const needsFullWidth = ({ names, needsImprovement }) =>
  names && needsImprovement.length > MOST_IN_TWO_COLUMNS;

function childRow(child, detailed) {
  const { brainScore, scorePeriod, gap, lowestSkill } = child;
  const age = gap && `${scorePeriod} score`;
  const detail = detailed && dotted(age, lowestSkill && `lowest in ${lowestSkill}`);
  const who = stack([
    text(dotted(childName(child), !detailed && age), TYPE.body),
    detail && text(detail, TYPE.small),
  ]);
  const score = text(showScore(brainScore), {
    ...TYPE.strong,
    color: TONE.red.text,
    align: 'right',
  });
  const row = columns([who, sized(22, score)], { shares: [1, 'own'], gap: 2, centered: true });
  return panel(row, { fill: COLOR.row, radius: 6, padding: [detailed ? 2.5 : 0.5, 6] });
}

function namedChildren(children, columnCount) {
  const rows = children
    .slice(0, MOST_NAMED)
    .map((child) => childRow(child, children.length <= MOST_WITH_DETAIL));
  const depth = Math.ceil(rows.length / columnCount);
  const parts = Array.from({ length: columnCount }, (_, column) =>
    stack(rows.slice(column * depth, (column + 1) * depth), 2.5),
  );
  return stack([columns(parts), moreInApp(children.length - MOST_NAMED)], 3);
}

/** A dot for each child with a score, filled for those who need improvement. */
const dots = (filled, count) =>
  drawing(DOT_ROOM, ({ doc, width }) => {
    const step = Math.min(DOT_ROOM, width / count);
    for (let dot = 0; dot < count; dot += 1) {
      const [fill, edge] =
        dot < filled ? [TONE.red.fill, TONE.red.fill] : [COLOR.row, COLOR.outline];
      doc.lineWidth(0.6).circle(step * (dot + 0.4), DOT_ROOM / 2, step * 0.35);
      doc.fillAndStroke(fill, edge);
    }
  });

export function supportCard(brief) {
  const { needsImprovement, fellSharply, noScore, scoredCount, children, names } = brief;
  const aside = `Brain score below ${NEEDS_IMPROVEMENT_BELOW}`;
  if (scoredCount === 0) {
    const state = children.length > 0 ? 'Nobody assessed yet' : 'No children yet';
    return card(TITLE, aside, [
      text(state, { ...TYPE.heading, color: TONE.plain.text }),
      text('The count appears with the first validated brain scores.', TYPE.quiet),
    ]);
  }

  const { length } = needsImprovement;
  const caption = `children with a score ${isOrAre(length)} below ${NEEDS_IMPROVEMENT_BELOW}`;
  const who = (group) => (names ? listed(group.map(childName)) : countedChildren(group.length));
  const apart = (label, group) => group.length > 0 && text(`${label}: ${who(group)}`, TYPE.quiet);
  return card(TITLE, aside, [
    headline(
      { figure: `${length} of ${scoredCount}`, caption },
      length > 0 ? TONE.red : TONE.green,
    ),
    names && length > 0
      ? namedChildren(needsImprovement, needsFullWidth(brief) ? 3 : 2)
      : dots(length, scoredCount),
    stack([
      apart(`Fell ${SHARP_FALL_POINTS} or more points`, fellSharply),
      apart('No score yet', noScore),
    ]),
  ]);
}
