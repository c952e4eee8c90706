import moment from 'moment';

export const VALIDATIONS = ['validated', 'pending', 'invalid'];
export const ASSESSMENT_STATUSES = [...VALIDATIONS, 'notAssessed'];

/** `end` is the last day, any extension included. */
export function periodState({ end, extended, reopened }, today) {
  if (reopened) return 'reopened';
  if (end < today) return 'closed';
  return extended ? 'extended' : 'open';
}

export const acceptsResultOn = ({ start, end, reopened = false }, date) =>
  date >= start && (date <= end || reopened);

/** The latest period that has started. `periods` are in date order. */
export const currentPeriod = (periods, today) =>
  periods.filter((period) => period.start <= today).pop() ?? null;

/** The current period and those to come, then the earlier ones going back. */
export function byRelevance(periods, today) {
  const current = Math.max(0, periods.indexOf(currentPeriod(periods, today)));
  return [...periods.slice(current), ...periods.slice(0, current).reverse()];
}

/** The form's own guard: an end date can't be moved back, so a slip in the year would stand for good. */
export const mistypedYear = (from, end) =>
  moment(end).diff(from, 'days') > 366 ? 'That is more than a year away. Check the year.' : null;

export function extensionProblems(period, end, today) {
  if (moment(end).isBefore(today)) return { end: 'The new end date can’t be in the past.' };
  if (moment(end).isAfter(period.end)) return null;
  const current = moment(period.end).format('MMM D, YYYY');
  return { end: `The new end date must be later than the current one, ${current}.` };
}
