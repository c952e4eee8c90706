import { weeklyTrend } from '../behavior.js';
import { daysBetween, mondayOf, monthsBetween } from '../calendar.js';
import { bandOf } from '../figures.js';
import {
  assessmentStatus,
  BRAIN,
  latestScore,
  latestScores,
  NEURO_AGE,
  sortResults,
  usableScore,
} from '../scores.js';
import { periodLabel } from './growth.js';
import { describeChild } from './roster.js';

const ACTIVITIES_PER_WEEK = 3;
const A_MONDAY = '2001-01-01';

/** The child's age in months on the day their neurocognitive age was measured. */
export function ageWhenAssessed(child) {
  const { date } = latestScore(child, NEURO_AGE);
  return date && child.birthDate ? monthsBetween(child.birthDate, date) : null;
}

/** Three activities from the lowest EF domains. They rotate each Monday. */
function weeklyActivities(find, efScores, today) {
  const week = daysBetween(A_MONDAY, mondayOf(today)) / 7;
  const chosen = [];
  // A domain that has run out of activities passes its turn to the next.
  const slots = ACTIVITIES_PER_WEEK * efScores.length;
  for (let slot = 0; slot < slots && chosen.length < ACTIVITIES_PER_WEEK; slot += 1) {
    const { domain, score } = efScores[slot % efScores.length];
    const entries = find(domain, ({ band }) => band === bandOf(score));
    const fresh = entries
      .map((entry, index) => entries[(week + index) % entries.length])
      .find((entry) => !chosen.some(({ title }) => title === entry.title));
    if (fresh) chosen.push({ ...fresh, topic: domain });
  }
  return chosen;
}

/** The specification's Student. */
export function describeStudent(student, periods) {
  const child = sortResults(student, periods);
  return {
    ...describeChild(child, periods),
    classroomId: child.classroomId,
    classroomName: child.classroomName,
    efScores: latestScores(child, 'ef').map(({ name, value }) => ({ domain: name, score: value })),
  };
}

function scoresByPeriod(student, periods) {
  const child = sortResults(student, periods);
  return periods.map((period, index) => ({
    ...periodLabel(period),
    year: period.year,
    start: period.start,
    status: assessmentStatus(child, index),
    brainScore: usableScore(child, index, BRAIN),
    neuroAge: usableScore(child, index, NEURO_AGE),
  }));
}

function scoreSheet(student, periods) {
  const child = sortResults(student, periods);
  const latest = (group) =>
    latestScores(child, group).map(({ name, value, previous, change, periodIndex }) => ({
      name,
      value,
      previous,
      change,
      period: periods[periodIndex].name,
    }));
  return {
    periods: scoresByPeriod(student, periods),
    skills: latest('skills'),
    ef: latest('ef'),
    areas: latest('areas'),
  };
}

/** The figures of a child's profile. `periods` are those of every year, in date order. */
export function buildChildProfile({ student, periods, year, today, findActivities }) {
  const periodsOf = (wanted) => periods.filter((period) => period.year === wanted);
  const described = describeStudent(student, periodsOf(year));
  const otherYears = [...new Set(periods.map((period) => period.year))].filter(
    (other) => other !== year,
  );
  return {
    today,
    student: {
      ...described,
      programModel: student.programModel,
      onRoster: student.onRoster,
      birthDate: student.birthDate,
      ageWhenAssessed: ageWhenAssessed(sortResults(student, periodsOf(year))),
    },
    ...scoreSheet(student, periodsOf(year)),
    activities: weeklyActivities(findActivities, described.efScores, today),
    trend: weeklyTrend(student.incidentDates, today),
    earlierYears: otherYears
      .reverse()
      .map((other) => ({ year: other, ...scoreSheet(student, periodsOf(other)) }))
      .filter((sheet) => sheet.periods.some(({ status }) => status === 'validated')),
  };
}
