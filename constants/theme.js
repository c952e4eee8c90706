import { color } from '@transom/domain/palette';

export { color, DIRECTION_TONE, FOI_TONE, growthTone, PANES, tone } from '@transom/domain/palette';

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

export const fontSize = {
  tiny: 12,
  small: 13,
  body: 15,
  lead: 16,
  large: 18,
  heading: 22,
  title: 32,
};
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
