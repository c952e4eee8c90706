import { foiLabel, showFoi, TOP_RATING } from '@transom/domain/fidelity';
import { FOI_TONE } from '@transom/domain/palette';
import { dotted } from '@transom/domain/text';
import { columns, drawing, sized, stack } from '../page/blocks.js';
import { COLOR, TONE, TYPE } from '../page/look.js';
import { card, shortDate } from '../page/parts.js';
import { text } from '../page/text.js';

const PIP = 10;

const outOfTop = (rating) => `${rating} of ${TOP_RATING}`;

function ratingRow({ domain, rating }) {
  const pips = drawing(PIP, ({ doc }) => {
    for (let pip = 0; pip < TOP_RATING; pip += 1) {
      doc.lineWidth(0.8).circle(PIP * (pip + 0.5), PIP / 2, 3.2);
      doc.fillAndStroke(pip < rating ? TONE.purple.fill : COLOR.white, TONE.purple.fill);
    }
  });
  const figure = text(outOfTop(rating), { ...TYPE.quiet, align: 'right' });
  return columns([text(domain, TYPE.body), sized(PIP * TOP_RATING, pips), sized(26, figure)], {
    shares: [1, 'own', 'own'],
    centered: true,
  });
}

export function fidelityCard({ foi: { level, mean, partA, date } }) {
  const unwalked = level
    ? 'The level on the school’s record. The first walkthrough will replace it.'
    : 'The first walkthrough sets the room’s level.';
  return card('Fidelity', date && dotted(outOfTop(showFoi(mean)), shortDate(date)), [
    text(foiLabel(level), { ...TYPE.heading, color: TONE[FOI_TONE[level] ?? 'plain'].text }),
    date ? stack(partA.map(ratingRow), 0.5) : text(unwalked, TYPE.quiet),
  ]);
}
