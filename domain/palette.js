// The colors that the screens and the printed brief share.
import { isSlight } from './figures.js';

export const color = {
  page: '#E6E2D2',
  card: '#FFFFFF',
  row: '#F4F2EA',
  ink: '#241F2E',
  muted: '#5C5666',
  outline: '#7D7689',
  white: '#FFFFFF',
  purple: '#7752CC',
  deepPurple: '#4A2C92',
  link: '#5F3DB0',
  purpleTint: '#F1EBFF',
  plum: '#A44076',
  deepPlum: '#8E3364',
  gold: '#85570A',
  button: '#F5B764',
  blob: '#E3C8E3',
  avatar: '#EBDAEB',
  lilac: '#D0A8D2',
  sky: '#8FD6E8',
  leaf: '#8FD6B0',
  scrim: 'rgba(36, 31, 46, 0.55)',
};

/** Red, amber and green are also the EF bands. */
export const tone = {
  green: { fill: '#24805A', tint: '#DFF3E7', text: '#17603F' },
  amber: { fill: '#C07C00', tint: '#FDEFD0', text: '#7A4B00' },
  red: { fill: '#A82222', tint: '#FCE4E1', text: '#9C1F1F' },
  purple: { fill: color.purple, tint: color.purpleTint, text: color.link },
  plain: { fill: color.outline, tint: color.row, text: color.muted },
  highlight: { fill: '#CB8D27', tint: '#FEF5DF', text: color.gold },
};

export const FOI_TONE = { High: 'green', Moderate: 'amber', Low: 'red' };
export const DIRECTION_TONE = { rose: 'green', held: 'purple', fell: 'red' };

/** A slight rise is not green, so a room that stands still doesn't look as if it grew. */
export function growthTone(points) {
  if (points < 0) return DIRECTION_TONE.fell;
  return isSlight(points) ? DIRECTION_TONE.held : DIRECTION_TONE.rose;
}

/** The logo's four panes, from left to right. */
export const PANES = [color.button, color.lilac, color.sky, color.white];
