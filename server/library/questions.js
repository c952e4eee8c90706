import { JOURNEY_STAGES } from '@transom/domain/classrooms';
import { SCHOOL_SOURCE, STARTER_SOURCE } from '@transom/domain/library';
import { sql } from '../db/sql.js';
import { id } from '../http/schemas.js';
import { schoolEntries } from './shelves.js';
import { STARTER_QUESTIONS } from './starter/questions.js';

const setsOf = (questions, source) =>
  JOURNEY_STAGES.map((stage) =>
    questions
      .filter((question) => question.stage === stage)
      .map((question) => ({ ...question, choices: question.choices ?? [], source })),
  ).filter((set) => set.length > 0);

/** One set of questions per stage and source, the school's own before the starter library's. */
export async function readQuestionSets(db, viewer) {
  const { own } = await db.row(sql`SELECT ${schoolEntries(viewer, 'questions')} AS own`);
  return [...setsOf(own, SCHOOL_SOURCE), ...setsOf(STARTER_QUESTIONS, STARTER_SOURCE)];
}

export const setForStage = (sets, stage) => sets.find(([first]) => first.stage === stage);

/** A school's own questions have UUIDs, and the starter library's have names. */
export const isSchoolQuestionId = (questionId) => id.safeParse(questionId).success;
