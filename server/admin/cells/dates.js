import { addDays, dayOf } from '@transom/domain/calendar';
import moment from 'moment';
import { day as storableDay } from '../../http/schemas.js';
import { quoted, Unreadable } from '../refusal.js';
import { oneLine } from './text.js';

const ORDER_NAMES = { mdy: 'month first', dmy: 'day first' };

export const DATE_ORDERS = Object.keys(ORDER_NAMES);

const LONGEST_DATE = 60;
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const SPREADSHEET_SERIAL = /^([2-6]\d{4})([.,]\d+)?$/;
const YEAR_LAST = /^(\d\d?)([/.-]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /i;
const TIME = /(T|,? )\d\d?:\d\d(:\d\d(\.\d+)?)? ?([ap]m)? ?(Z|UTC|[+-]\d\d(:?\d\d)?)?$/i;
// Midnight with an offset is how programs write a plain date, so it is left out.
const INSTANT = /^\d{4}-\d\d-\d\d[T ](?!00:00)[\d:.]+(Z|[+-]\d\d(:?\d\d)?)$/;

const FORMATS = {
  plain: ['YYYY M D', 'YYYYMMDD', 'YYYY MMM D'].concat(
    ['MMM D', 'MMMM D', 'D MMM', 'D MMMM'].flatMap((start) => [`${start} YYYY`, `${start} YY`]),
  ),
  mdy: ['M D YYYY', 'M D YY'],
  dmy: ['D M YYYY', 'D M YY'],
};

const datePart = (text) =>
  oneLine(text).slice(0, LONGEST_DATE).replace(WEEKDAY, '').replace(TIME, '');

function parse(text, formats) {
  const words = text
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ');
  // In strict mode M and D refuse a leading zero, which MM and DD demand.
  const padded = words.replace(/\b\d\b/g, '0$&');
  const strictFormats = formats.map((format) => format.replace(/\b[MD]\b/g, '$&$&'));
  const date = moment.utc(padded, strictFormats, 'en', true);
  return date.isValid() ? date.format('YYYY-MM-DD') : null;
}

/** The order that a file's own dates prove, as 09/14/2026 does, unless they prove both. */
function provenOrder(texts, onOrderInferred) {
  const proofs = {};
  let isNeeded = false;
  for (const text of new Set(texts)) {
    const [, first, , second] = datePart(text).match(YEAR_LAST) ?? [];
    if (first <= 12 && second > 12) proofs.mdy ??= text;
    if (first > 12 && second <= 12) proofs.dmy ??= text;
    if (first <= 12 && second <= 12) isNeeded = true;
  }
  const [order, rival] = Object.keys(proofs);
  if (!order || rival) return null;
  if (isNeeded) {
    onOrderInferred?.(`Read ${ORDER_NAMES[order]}, because of ${quoted(proofs[order].trim())}.`);
  }
  return order;
}

function readYearLast(text, { given, proven }) {
  if (given) return parse(text, FORMATS[given]);
  const [, , separator, , year] = text.match(YEAR_LAST);
  const [mdy, dmy] = DATE_ORDERS.map((order) => parse(text, FORMATS[order]));
  const advice = 'Add --date-order mdy (month first) or --date-order dmy (day first).';
  if (separator === '-' && year.length === 2) {
    return new Unreadable(`${quoted(text)} could begin or end with its year. ${advice}`);
  }
  if (proven) return { mdy, dmy }[proven];
  if (!mdy || !dmy || mdy === dmy) return mdy ?? dmy;
  const [one, other] = [mdy, dmy].map((day) => moment.utc(day).format('MMMM D'));
  return new Unreadable(`${quoted(text)} could be ${one} or ${other}. ${advice}`);
}

function readDay(text, orders, timeZone) {
  const [, serial] = text.match(SPREADSHEET_SERIAL) ?? [];
  if (serial) return addDays(SPREADSHEET_DAY_ZERO, Number(serial));
  if (INSTANT.test(text)) {
    const instant = moment(text, moment.ISO_8601, true);
    return instant.isValid() ? dayOf(instant.valueOf(), timeZone) : null;
  }
  const written = datePart(text);
  return YEAR_LAST.test(written) ? readYearLast(written, orders) : parse(written, FORMATS.plain);
}

/** Returns the reader of one file's dates. `texts` are all of them, as evidence of their order. */
export function dateReader(texts, { dateOrder, timeZone, onOrderInferred }) {
  const orders = { given: dateOrder, proven: !dateOrder && provenOrder(texts, onOrderInferred) };
  const asOrdered = dateOrder ? ` with --date-order ${dateOrder}` : '';
  function read(text) {
    const day = readDay(text, orders, timeZone);
    if (day instanceof Unreadable || storableDay.safeParse(day).success) return day;
    return new Unreadable(`${quoted(text)} is not a date${asOrdered}. Write it like 2026-09-14.`);
  }
  // A long file repeats a few days many times.
  const known = new Map();
  return (text) => known.get(text) ?? known.set(text, read(text)).get(text);
}

/** The start of every date column's description. */
export const DATE_COLUMN = { holdsDates: true, read: (text, { readDate }) => readDate(text) };
