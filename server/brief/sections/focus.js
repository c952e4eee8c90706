import {
  describeSightings,
  focusCaution,
  isReviewDue,
  showFocusFigure,
} from '@transom/domain/focus';
import { dotted } from '@transom/domain/text';
import { columns, panel, stack } from '../page/blocks.js';
import { TONE, TYPE } from '../page/look.js';
import { card, shortDate } from '../page/parts.js';
import { text } from '../page/text.js';
import { strategyPanel } from './strategy.js';

function beforeAndAfter({ strategy, baseline, after }) {
  function tile(label, figure, tone) {
    const shown = figure ? showFocusFigure(strategy, figure) : 'Not yet';
    const taken = figure && (figure.period ?? shortDate(figure.date));
    const lines = [
      text(shown, { ...TYPE.heading, color: tone.text }),
      text(dotted(label, taken), TYPE.small),
    ];
    return panel(stack(lines), { fill: tone.tint });
  }
  const caution = focusCaution({ strategy, after });
  return stack(
    [
      columns([tile('Before', baseline, TONE.plain), tile('After', after, TONE.purple)]),
      text(`${strategy.topic} before and after. ${caution}`, TYPE.quiet),
    ],
    5,
  );
}

export function focusCard({ focus, today }) {
  const { strategy, baseline, startedOn, reviewOn, sightings } = focus;
  const review = `${isReviewDue(reviewOn, today) ? 'Review due' : 'Review'} ${shortDate(reviewOn)}`;
  const seen = text(describeSightings(sightings), { ...TYPE.body, weight: 'medium' });
  const progress = stack([baseline && beforeAndAfter(focus), seen], 8);
  // Its reason quotes the figures of the day it was chosen, which would read as today's.
  const plan = strategyPanel({ ...strategy, why: null });
  return card('Focus', dotted(`Since ${shortDate(startedOn)}`, review), [
    columns([plan, progress], { shares: [2, 1], gap: 10 }),
  ]);
}
