import { fold } from '@transom/domain/text';
import { sql } from '../../db/sql.js';
import { DATE_COLUMN } from '../cells/dates.js';
import { paragraph, phrase, speller } from '../cells/text.js';
import { updated } from '../changes.js';
import { childLabel, KNOWN_STUDENT_ID, loadChildren } from './directories.js';
import { checkNamedChild } from './names.js';

const FREE_TEXT = { clearable: true, verbatim: true, read: paragraph };

const columns = {
  student_id: KNOWN_STUDENT_ID,
  date: { ...DATE_COLUMN, required: true, identifies: true, synonyms: ['report date'] },
  title: { required: true, identifies: true, read: phrase, synonyms: ['report', 'report title'] },
  summary: { ...FREE_TEXT, synonyms: ['report summary'] },
};

const families = { value: { ...FREE_TEXT, synonyms: ['values'] } };

const load = async (tx, environment) => ({
  children: await loadChildren(tx, environment),
  reports: await tx.rows(sql`
    SELECT b.environment_id, b.student_id, b.date, b.title, b.summary, b.entries
    FROM students s JOIN bom_reports b ON b.student_id = s.id
    WHERE s.environment_id = ${environment.id} ORDER BY s.student_number, b.date, b.title`),
});

const keyOf = ({ studentId, date, title }) => `${studentId} ${date} ${fold(title)}`;

/** Stored values keep their places, and new ones follow in the order of the file's columns. */
function entriesAfter(entries, valueColumns, values) {
  const byLabel = new Map(entries.map(({ label, value }) => [label, value]));
  for (const { name, label } of valueColumns) {
    if (values[name] === null) byLabel.delete(label);
    else if (values[name] !== undefined) byLabel.set(label, values[name]);
  }
  return [...byLabel].map(([label, value]) => ({ label, value }));
}

const valueCells = ({ entries }) =>
  Object.fromEntries(entries.map(({ label, value }) => [`value: ${label}`, value]));

const asReported = (report) => report && { ...report, entries: valueCells(report) };

async function plan(run, rows, { children, reports }) {
  for (const row of rows) checkNamedChild(run, row, children);
  const storedByKey = new Map(reports.map((report) => [keyOf(report), report]));
  const { spell } = speller(reports.flatMap(({ entries }) => entries.map(({ label }) => label)));
  const valueColumns = run.columns
    .filter(({ family }) => family)
    .map(({ name, label }) => ({ name, label: spell(label) }));
  const identityOf = ({ student_id: number, date, title }) => ({
    environmentId: run.environment.id,
    studentId: children.find(number).id,
    date,
    title,
  });

  const changed = run
    .merge(rows, (values) => keyOf(identityOf(values)))
    .flatMap(({ values }) => {
      const identity = identityOf(values);
      const stored = storedByKey.get(keyOf(identity));
      const report = updated(stored ?? { ...identity, summary: null }, {
        summary: values.summary,
        entries: entriesAfter(stored?.entries ?? [], valueColumns, values),
      });
      const label = `${childLabel(children.find(values.student_id))}, ${report.title}`;
      return run.count(label, asReported(stored), asReported(report)) ? [report] : [];
    });
  return () => run.store('bom_reports', 'student_id, date, title', changed);
}

async function exportRows(tx, environment) {
  const { children, reports } = await load(tx, environment);
  const numbers = new Map(children.all.map(({ id, studentNumber }) => [id, studentNumber]));
  return reports.map(({ studentId, date, title, summary, entries }) => ({
    student_id: numbers.get(studentId),
    date,
    title,
    summary,
    ...valueCells({ entries }),
  }));
}

export const bom = { columns, families, load, plan, exportRows };
