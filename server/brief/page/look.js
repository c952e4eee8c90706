// The app's colors, on white paper. Sizes are in points.

export const COLOR = {
  ink: '#241F2E',
  muted: '#5C5666',
  outline: '#7D7689',
  edge: '#CFC9B3',
  row: '#F4F2EA',
  white: '#FFFFFF',
  plum: '#A44076',
  deepPlum: '#8E3364',
  deepPurple: '#4A2C92',
  panes: ['#F5B764', '#D0A8D2', '#8FD6E8', '#FFFFFF'],
};

export const TONE = {
  green: { fill: '#24805A', tint: '#DFF3E7', text: '#17603F' },
  amber: { fill: '#C07C00', tint: '#FDEFD0', text: '#7A4B00' },
  red: { fill: '#A82222', tint: '#FCE4E1', text: '#9C1F1F' },
  purple: { fill: '#7752CC', tint: '#F1EBFF', text: '#5F3DB0' },
  plain: { fill: COLOR.outline, tint: COLOR.row, text: COLOR.muted },
  highlight: { fill: '#CB8D27', tint: '#FEF5DF', text: '#85570A' },
};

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
