import { daysBetween } from '@transom/domain/calendar';
import moment from 'moment';

const NEARBY_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

// Days and wall clocks carry no zone. Reading them as UTC keeps the phone's own zone out of it.

/** "Jan 7", with the year when it is more than half a year from `today`. */
export const showDate = (day, today = day) =>
  moment.utc(day).format(Math.abs(daysBetween(today, day)) <= 183 ? 'MMM D' : 'MMM D, YYYY');

/** "today" or "Jan 7", for the middle of a sentence. */
export const showDay = (day, today) => NEARBY_DAYS[daysBetween(today, day)] ?? showDate(day, today);

export const showTime = (clock) => moment.utc(clock.slice(-5), 'HH:mm').format('h:mm A');

export function showHour(hour) {
  const start = moment.utc({ hour });
  return `${start.format('h A')} to ${start.add(1, 'hour').format('h A')}`;
}

export const showAgo = (instant, now) => moment(Math.min(instant, now)).from(now);
