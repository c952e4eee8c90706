import { recentSince } from '@transom/domain/behavior';
import { schoolDate, startOfDay } from '../db/schoolTime.js';
import { jsonRow, jsonRows, raw, sql } from '../db/sql.js';
import { schoolEntries } from '../library/shelves.js';
import { periodsJson } from '../periods/queries.js';

/** For `classrooms c`. */
export const currentStage = (viewer) => sql`coalesce((
  SELECT stage FROM journey_stages WHERE classroom_id = c.id AND since <= ${viewer.rosterDay}
  ORDER BY since DESC LIMIT 1), 1)`;

const walkthroughsOfRoom = (viewer) => sql`
  SELECT id, ratings, ${schoolDate(viewer, 'observed_at')} AS date
  FROM walkthroughs WHERE classroom_id = c.id ORDER BY observed_at DESC, id DESC`;

/** For `classrooms c`: what names a room and gives its FOI. */
export const roomColumns = (viewer) => sql`
  c.id, c.environment_id, c.name, c.grade, c.program_model, c.foi_level AS stored_foi_level,
  (SELECT name FROM users WHERE id = c.teacher_id) AS teacher_name,
  ${currentStage(viewer)} AS journey_stage,
  ${jsonRow(sql`${walkthroughsOfRoom(viewer)} LIMIT 1`)} AS latest_walkthrough`;

export const thisYearsRooms = (viewer) =>
  sql`classrooms c WHERE c.environment_id = ${viewer.environmentId} AND c.year = ${viewer.year}`;

/** This year's rooms with the ids of today's children. */
export const readRosterIds = (db, viewer) =>
  db.rows(sql`
    SELECT c.id, c.name, c.program_model, to_json(ARRAY(
      SELECT student_id FROM enrollments
      WHERE classroom_id = c.id AND during @> ${viewer.rosterDay}::date)) AS student_ids
    FROM ${thisYearsRooms(viewer)} ORDER BY c.name`);

/**
 * This year's rooms with today's children. The names are read in one pass and joined here: in a
 * database of many schools, PostgreSQL would look up each child in an index of them all.
 */
export async function readRoomsWithChildren(db, viewer) {
  const [rooms, children] = await Promise.all([
    readRosterIds(db, viewer),
    db.rows(sql`
      SELECT id, name AS display_name, student_number FROM students
      WHERE environment_id = ${viewer.environmentId}`),
  ]);
  const byId = new Map(children.map((child) => [child.id, child]));
  return rooms.map(({ studentIds, ...room }) => ({
    ...room,
    // A child may be imported or erased between the two reads.
    children: studentIds.map((id) => byId.get(id)).filter(Boolean),
  }));
}

export const HEADLINE_SCORES = raw(
  'period_id AS "periodId", date, validation, brain_score AS "brainScore", neuro_age AS "neuroAge"',
);
export const ALL_SCORES = sql`${HEADLINE_SCORES}, persona, regulated, skills, ef, areas`;

/** For `students s`: this year's results. */
export const resultsJson = (viewer, columns) =>
  jsonRows(sql`
    SELECT ${columns} FROM assessments
    WHERE student_id = s.id AND (SELECT array_agg(id) FROM periods
      WHERE environment_id = ${viewer.environmentId} AND year = ${viewer.year}) @> ARRAY[period_id]`);

/** For `classrooms c`: today's roster, in the shape that the domain reads. */
export const rosterJson = (viewer, scoreColumns) =>
  jsonRows(sql`
    SELECT s.id, s.student_number AS "studentNumber", s.name AS "displayName",
      coalesce(s.grade, c.grade) AS grade, s.birth_date AS "birthDate",
      s.consultation_status AS "consultationStatus",
      ${jsonRows(sql`
        SELECT starts_on AS from, ends_on AS to FROM enrollments
        WHERE student_id = s.id AND classroom_id = c.id`)} AS stays,
      ${resultsJson(viewer, scoreColumns)} AS results
    FROM enrollments e JOIN students s ON s.id = e.student_id
    WHERE e.classroom_id = c.id AND e.during @> ${viewer.rosterDay}::date`);

// OFFSET 0 keeps these two reading child by child. Merged into a join, they scan the whole school.
const incidentsJson = (viewer) =>
  jsonRows(sql`
    SELECT e.student_id AS "studentId", (SELECT name FROM students WHERE id = e.student_id) AS "displayName",
      i.type, i.antecedent, ${schoolDate(viewer, 'i.at')} AS date,
      extract(hour FROM i.at AT TIME ZONE ${viewer.timeZone}) AS hour
    FROM enrollments e, LATERAL (
      SELECT at, type, antecedent FROM incidents WHERE student_id = e.student_id AND NOT withdrawn
        AND at >= (SELECT ${startOfDay(viewer, recentSince(viewer.today, 2))}) OFFSET 0) i
    WHERE e.classroom_id = c.id AND e.during @> ${schoolDate(viewer, 'i.at')}
    ORDER BY i.at DESC`);

const absencesJson = (viewer) =>
  jsonRows(sql`
    SELECT e.student_id AS "studentId", (SELECT name FROM students WHERE id = e.student_id) AS "displayName"
    FROM enrollments e, LATERAL (
      SELECT FROM absences WHERE student_id = e.student_id AND e.during @> date
        AND date BETWEEN ${recentSince(viewer.today)} AND ${viewer.today} OFFSET 0) a
    WHERE e.classroom_id = c.id`);

const latestBomReportsJson = (viewer) =>
  jsonRows(sql`
    SELECT e.student_id AS "studentId", b.id, b.title, b.date
    FROM enrollments e, LATERAL (
      SELECT * FROM bom_reports WHERE student_id = e.student_id AND date >= ${viewer.yearStartsOn}
      ORDER BY date DESC, title DESC LIMIT 1) b
    WHERE e.classroom_id = c.id AND e.during @> ${viewer.rosterDay}::date
    ORDER BY b.date DESC, b.title, b.id`);

/** A room's focuses, each with the answers that walkthroughs gave about it. */
export const selectFocuses = (viewer) => sql`
  SELECT f.id, f.classroom_id AS "classroomId", f.strategy, f.baseline, f.outcome AS after,
    f.review_on AS "reviewOn",
    ${schoolDate(viewer, 'f.started_at')} AS "startedOn", ${schoolDate(viewer, 'f.ended_at')} AS "endedOn",
    ARRAY(SELECT focus_seen FROM walkthroughs
      WHERE classroom_id = f.classroom_id AND focus_id = f.id AND focus_seen IS NOT NULL
      ORDER BY observed_at) AS sightings
  FROM focuses f WHERE f.environment_id = ${viewer.environmentId}`;

/** For `classrooms c`: all that a profile is built from. */
export const profileColumns = (viewer) => sql`
  ${roomColumns(viewer)}, c.strategies,
  ${periodsJson(viewer)} AS periods,
  ${schoolEntries(viewer, 'strategies')} AS library,
  ${rosterJson(viewer, ALL_SCORES)} AS children,
  ${incidentsJson(viewer)} AS incidents,
  ${absencesJson(viewer)} AS absences,
  ${latestBomReportsJson(viewer)} AS bom_reports,
  ${jsonRow(sql`${selectFocuses(viewer)} AND f.classroom_id = c.id AND f.ended_at IS NULL`)} AS focus`;

/** For `classrooms c`: what the detailed profile adds, each newest first. */
export const historyColumns = (viewer) => sql`
  ${jsonRows(walkthroughsOfRoom(viewer))} AS walkthroughs,
  ${jsonRows(sql`${selectFocuses(viewer)} AND f.classroom_id = c.id ORDER BY f.started_at DESC`)} AS focuses,
  ${jsonRows(sql`
    SELECT stage, since FROM journey_stages
    WHERE classroom_id = c.id AND since <= ${viewer.rosterDay} ORDER BY since DESC`)} AS stages`;
