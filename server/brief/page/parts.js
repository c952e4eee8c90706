import moment from 'moment';
import { columns, panel, stack } from './blocks.js';
import { COLOR, TONE, TYPE } from './look.js';
import { text } from './text.js';

export const CARD_PADDING = [9, 12];

export const shortDate = (day) => moment(day).format('MMM D');

export const pill = (words, tone) =>
  panel(text(words, { ...TYPE.label, color: tone.text }), {
    fill: tone.tint,
    padding: [1.5, 7],
    snug: true,
  });

export const pills = (blocks) => columns(blocks, { shares: blocks.map(() => 'own'), gap: 4 });

/** A large figure with the words that explain it. */
export function headline({ figure, caption, caution }, tone) {
  const beside = stack([text(caption, TYPE.quiet), caution && pill(caution, TONE.amber)], 1);
  return columns([text(figure, { ...TYPE.figure, color: tone.text }), beside], {
    shares: ['own', 1],
    centered: true,
  });
}

export function card(title, aside, blocks) {
  const top = columns(
    [text(title, TYPE.cardTitle), text(aside ?? '', { ...TYPE.label, align: 'right', lines: 1 })],
    { shares: ['own', 1], centered: true },
  );
  const look = { fill: COLOR.white, edge: COLOR.edge, radius: 14, padding: CARD_PADDING };
  return panel(stack([top, ...blocks], 5), look);
}

export const moreInApp = (count) => count > 0 && text(`And ${count} more in Transom.`, TYPE.small);

/** A list that is cut short, and says so, when the page is too full for all of it. */
export const list = (blocks, gap) => (sheet, width) =>
  stack([...blocks.slice(0, sheet.mostItems), moreInApp(blocks.length - sheet.mostItems)], gap)(
    sheet,
    width,
  );
