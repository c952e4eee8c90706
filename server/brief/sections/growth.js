import { isGiven, showScore } from '@transom/domain/figures';
import { DIRECTION_TONE, growthTone } from '@transom/domain/palette';
import {
  growthHeadline,
  growthOutlook,
  growthPoints,
  NO_GROWTH_TITLES,
} from '@transom/domain/profile/wording';
import { drawing } from '../page/blocks.js';
import { COLOR, TONE, TYPE } from '../page/look.js';
import { card, headline, pill, pills } from '../page/parts.js';
import { text } from '../page/text.js';

const [HIGHEST, LOWEST, AXIS] = [17, 42, 52];
// A small change must not fill the chart's height.
const LEAST_SPAN = 10;

const centered = (words, style) => text(words, { ...style, align: 'center', lines: 1 });

const scoreLine = (line) =>
  drawing(AXIS + 13, ({ doc, width, place }) => {
    const slot = width / line.length;
    const means = line.map(({ score }) => score).filter(isGiven);
    const [least, most] = [Math.min(...means), Math.max(...means)];
    const perPoint = (LOWEST - HIGHEST) / Math.max(most - least, LEAST_SPAN);
    const heightOf = (mean) => (LOWEST + HIGHEST) / 2 - (mean - (least + most) / 2) * perPoint;
    const dots = line.flatMap(({ score: mean }, at) =>
      isGiven(mean) ? [[slot * (at + 0.5), heightOf(mean)]] : [],
    );

    if (dots.length > 1) {
      doc.polygon([dots[0][0], AXIS], ...dots, [dots.at(-1)[0], AXIS]).fill(TONE.purple.tint);
      doc
        .lineWidth(2)
        .path(`M${dots.join(' L')}`)
        .stroke(TONE.purple.fill);
    }
    doc.lineWidth(0.8).moveTo(0, AXIS).lineTo(width, AXIS).stroke(COLOR.edge);
    for (const dot of dots) doc.circle(...dot, 3.6).fill(TONE.purple.fill);

    line.forEach(({ name, score: mean, gap, note }, at) => {
      const put = (words, style, top) => place(centered(words, style), slot * at, top, slot);
      const remark = isGiven(mean) ? note : gap;
      if (isGiven(mean)) put(showScore(mean), TYPE.strong, heightOf(mean) - HIGHEST);
      if (remark) put(remark, { ...TYPE.small, size: 7.5 }, AXIS - 12);
      put(name, TYPE.small, AXIS + 3);
    });
  });

export function growthCard(brief) {
  const { growth, growthState, line } = brief;
  const chart = line.some(({ mean }) => isGiven(mean)) && scoreLine(growthPoints(brief));
  if (!growth) {
    const state = NO_GROWTH_TITLES[growthState];
    return card('Growth', chart ? 'Mean brain score' : null, [
      text(state, { ...TYPE.heading, color: (chart ? TONE.purple : TONE.plain).text }),
      text(growthOutlook(brief), TYPE.quiet),
      chart,
    ]);
  }

  const moves = Object.entries(DIRECTION_TONE).map(([direction, tone]) =>
    pill(`${growth[direction]} ${direction}`, TONE[tone]),
  );
  return card('Growth', `${growth.from.name} to ${growth.to.name}`, [
    headline(growthHeadline(growth), TONE[growthTone(growth.points)]),
    chart,
    pills(moves),
  ]);
}
