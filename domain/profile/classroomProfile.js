import { countPerChild, summarizeIncidents } from '../behavior.js';
import { roomFidelity } from '../fidelity.js';
import { figureAfter } from '../focus.js';
import { currentPeriod } from '../periods.js';
import { assessmentStatus, byChildName, latestScores, sortResults } from '../scores.js';
import { chosenComparison, defaultComparison } from './comparison.js';
import { growthLine, growthState, leftOutOfGrowth, measureGrowth, periodLabel } from './growth.js';
import { roomMeasures } from './measures.js';
import { groupChildren, rosterRow, supportLists } from './roster.js';
import { recommendStrategies, strategiesForSkill } from './strategies.js';
import { summarize } from './wording.js';

/** The fields that name a room wherever it is shown. */
export const describeRoom = (room) => ({
  id: room.id,
  environmentId: room.environmentId,
  name: room.name,
  grade: room.grade,
  programModel: room.programModel,
  journeyStage: room.journeyStage,
  teacherName: room.teacherName,
});

function assessmentSummary(children, periods, today) {
  const period = currentPeriod(periods, today);
  const statuses = children.map((child) => assessmentStatus(child, periods.indexOf(period)));
  return period && { period: periodLabel(period), statuses };
}

/**
 * Everything the classroom profile shows. `room.children` is today's roster with this year's
 * results, `periods` are this year's in date order, and `choice` may name two of them by id.
 */
export function buildClassroomProfile(input) {
  const { room, periods, today, findStrategies, choice = {} } = input;
  const children = room.children.map((child) => sortResults(child, periods)).sort(byChildName);
  for (const child of children) child.latestSkills = latestScores(child, 'skills');

  const standard = defaultComparison(children, periods);
  const comparison = chosenComparison(standard, periods, choice);
  const chosen = comparison.from !== standard.from || comparison.to !== standard.to;
  const growth = measureGrowth(children, periods, comparison);
  const skills = roomMeasures(children, comparison, 'skills');
  const rows = children.map((child) => rosterRow(child, periods, comparison));
  const support = supportLists(rows);
  const foi = roomFidelity(room);
  const struggling = support.needsImprovement.map((row) => children[rows.indexOf(row)]);

  const profile = {
    today,
    classroom: { ...describeRoom(room), foiLevel: foi.level, growthRate: growth?.rate ?? null },
    compared: {
      from: periodLabel(periods[comparison.from]),
      to: periodLabel(periods[comparison.to]),
      chosen,
    },
    growthState: growthState(children, comparison, growth?.matched),
    growth,
    unmatched: growth ? [] : leftOutOfGrowth(children, periods, comparison),
    line: growthLine(children, periods, comparison),
    skillScores: skills.map((skill) => ({
      skill: skill.name,
      ...skill,
      strategies: strategiesForSkill(findStrategies, skill, children),
    })),
    strategies: recommendStrategies(findStrategies, {
      own: room.strategies,
      skills,
      struggling,
      foi,
    }),
    ...support,
    scoredCount: rows.length - support.noScore.length,
    children: rows,
    groups: groupChildren(room.programModel, children, rows),
    ef: roomMeasures(children, comparison, 'ef'),
    areas: roomMeasures(children, comparison, 'areas'),
    assessments: assessmentSummary(children, periods, today),
    bomReports: room.bomReports,
    incidents: summarizeIncidents(room.incidents, today),
    absences: { count: room.absences.length, children: countPerChild(room.absences) },
    foi,
  };
  // A focus is judged on the room's own latest period, whichever pair the principal is looking at.
  const focus = chosen
    ? room.focus && buildClassroomProfile({ ...input, choice: {} }).focus
    : room.focus && { ...room.focus, after: figureAfter(room.focus, profile) };
  return { summary: summarize(profile), ...profile, focus };
}
