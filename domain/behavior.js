import { addDays, daysBetween, mondayOf } from './calendar.js';
import { tally } from './figures.js';
import { compareText, fold } from './text.js';

export const RECENT_DAYS = 30;
export const TREND_WEEKS = 8;

export const CONSULTATION_LABELS = {
  none: 'None',
  requested: 'Pending',
  enrolled: 'Enrolled',
  declined: 'Declined',
  closed: 'Closed',
};

/** The first day of the last `spans` runs of 30 days, today included. */
export const recentSince = (today, spans = 1) => addDays(today, 1 - spans * RECENT_DAYS);

export const trendSince = (today) => addDays(mondayOf(today), -7 * (TREND_WEEKS - 1));

function commonestWords(incidents, field) {
  const given = incidents.map((incident) => incident[field]).filter(Boolean);
  return tally(given, compareText, fold)[0];
}

/** A room's last 30 days. Each incident carries the school's `date` and `hour`. */
export function summarizeIncidents(incidents, today) {
  const since = recentSince(today);
  const recent = incidents.filter(({ date }) => date >= since);
  const withChildren = (commonest, isOne) =>
    commonest ? { ...commonest, children: countPerChild(recent.filter(isOne)) } : null;
  const words = (field) => {
    const commonest = commonestWords(recent, field);
    return withChildren(commonest, (incident) => fold(incident[field]) === fold(commonest.value));
  };
  const [hour] = tally(
    recent.map((incident) => incident.hour),
    (a, b) => a - b,
  );
  return {
    count: recent.length,
    countBefore: incidents.length - recent.length,
    children: countPerChild(recent),
    childrenBefore: countPerChild(incidents.filter(({ date }) => date < since)),
    type: words('type'),
    antecedent: words('antecedent'),
    hour: withChildren(hour, (incident) => incident.hour === hour.value),
  };
}

/** The children named by incidents or absences, most often first. */
export const countPerChild = (events) =>
  tally(
    events,
    (a, b) => compareText(a.displayName, b.displayName),
    ({ studentId }) => studentId,
  ).map(({ value, count }) => ({ id: value.studentId, displayName: value.displayName, count }));

/** Incidents in each of the last eight weeks, Monday to Sunday, empty weeks included. */
export function weeklyTrend(dates, today) {
  const since = trendSince(today);
  const weeks = dates.map((date) => Math.floor(daysBetween(since, date) / 7));
  return Array.from({ length: TREND_WEEKS }, (_, index) => ({
    weekOf: addDays(since, index * 7),
    count: weeks.filter((week) => week === index).length,
  }));
}
