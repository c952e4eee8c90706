// The app's colors, on white paper. Sizes are in points.
import { color, tone } from '@transom/domain/palette';

export const COLOR = { ...color, edge: '#CFC9B3' };
export const TONE = tone;

export const TYPE = {
  figure: { size: 22, weight: 'bold', leading: 1.1 },
  heading: { size: 14, weight: 'bold', leading: 1.2 },
  lead: { size: 13, weight: 'medium', align: 'center' },
  cardTitle: { size: 12.5, weight: 'bold', color: COLOR.plum },
  title: { size: 10.5, weight: 'bold' },
  body: { size: 9 },
  strong: { size: 9, weight: 'bold' },
  quiet: { size: 9, color: COLOR.muted },
  label: { size: 8.5, weight: 'medium', color: TONE.purple.text },
  small: { size: 8, color: COLOR.muted },
};

export const GAP = 8;
