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

export const PROGRAM_COLORS = {
  NM: { fill: color.purple, text: color.white },
  RSG: { fill: color.plum, text: color.white },
  Startup: { fill: color.sky, text: color.ink },
  ECSE: { fill: '#4A3420', text: color.white },
};

export const gradient = {
  purple: [color.purple, '#5A38AC'],
  plum: [color.plum, '#80389C'],
  rust: ['#9A650C', '#A64A38'],
  teal: ['#24805A', '#1F6684'],
};

export const fontSize = { tiny: 12, small: 13, body: 15, large: 18, heading: 22, title: 32 };
export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { row: 12, card: 20, bar: 24, round: 999 };
export const breakpoint = { narrow: 360, twoColumns: 768, sideRail: 928, threeColumns: 1200 };

export const TOUCH_SIZE = 44;
export const RAIL_WIDTH = 216;

export const shadow = {
  card: { boxShadow: '0 2px 6px rgba(36, 31, 46, 0.08)' },
  bar: { boxShadow: '0 -2px 10px rgba(36, 31, 46, 0.12)' },
  floating: { boxShadow: '0 4px 14px rgba(36, 31, 46, 0.3)' },
};
