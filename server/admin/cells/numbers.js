import { quoted, Unreadable } from '../refusal.js';

const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const THOUSANDS_OR_DECIMAL = /^[1-9],\d{3}$/;

export const numberFrom = (least, most) => (text) => {
  if (!DECIMAL.test(text)) return new Unreadable(`${quoted(text)} is not a number.`);
  // Adding zero turns -0 into 0.
  const value = Number(text.replace(',', '.')) + 0;
  if (THOUSANDS_OR_DECIMAL.test(text)) {
    return new Unreadable(
      `${quoted(text)} could be in thousands. If you mean ${value}, write that.`,
    );
  }
  if (value >= least && value <= most) return value;
  return new Unreadable(`${quoted(text)} is outside the range ${least} to ${most}.`);
};

export const wholeNumberFrom = (least, most) => (text) => {
  const value = numberFrom(least, most)(text);
  if (Number.isInteger(value)) return value;
  return new Unreadable(`${quoted(text)} is not a whole number from ${least} to ${most}.`);
};

/** Lets `read` take a number that is followed by the column's own unit. */
export function withUnit(unit, read) {
  const ending = new RegExp(`(?<=\\d)\\s?(${unit.source})$`, 'i');
  return (text) => read(text.replace(ending, ''));
}

export const score = withUnit(/%/, numberFrom(0, 100));
