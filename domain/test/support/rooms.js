import { buildClassroomProfile } from '../../profile/classroomProfile.js';

export const TODAY = '2027-01-13';

export const PERIODS = [
  ['Fall', '2026-09-08', '2026-10-02'],
  ['Winter', '2026-11-30', '2026-12-18'],
  ['Spring', '2027-04-12', '2027-05-07'],
].map(([name, start, end]) => ({ id: name, name, start, end, year: '2026-27' }));

/** A validated result on the period's first day. `scores` is a brain score, or any of its fields. */
export const result = (periodId, scores) => ({
  periodId,
  date: PERIODS.find(({ id }) => id === periodId)?.start,
  validation: 'validated',
  ...{ brainScore: null, neuroAge: null, persona: null, regulated: null },
  ...{ skills: {}, ef: {}, areas: {} },
  ...(typeof scores === 'number' ? { brainScore: scores } : scores),
});

/** `byPeriod` maps a period to one result's scores, or to a list of them. */
export const child = (name, byPeriod = {}, more = {}) => ({
  id: name,
  studentNumber: name,
  displayName: name,
  stays: [{ from: '2026-07-01', to: null }],
  results: Object.entries(byPeriod).flatMap(([periodId, taken]) =>
    [taken].flat().map((scores) => result(periodId, scores)),
  ),
  ...more,
});

const findStrategies = (topic, fits) =>
  ['wholeClass', 'smallGroup', 'extension', 'practice']
    .map((kind) => ({ kind, topic, title: `${kind}: ${topic}` }))
    .filter(fits);

export const profileOf = (children, { choice, today = TODAY, ...room } = {}) =>
  buildClassroomProfile({
    room: {
      ...{ programModel: 'NM', storedFoiLevel: null, focus: null },
      ...{ strategies: [], incidents: [], absences: [], bomReports: [] },
      children,
      ...room,
    },
    periods: PERIODS,
    today,
    findStrategies,
    choice,
  });

export const walked = (ratings, id = 'walk') => ({
  latestWalkthrough: { id, date: TODAY, ratings },
});

export const idsOf = (records) => records.map(({ id }) => id);
