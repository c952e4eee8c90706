import { randomUUID } from 'node:crypto';
import { ROLES } from '@transom/domain/roles';
import { sql } from '../../db/sql.js';
import { keyword, writeYesOrNo, yesOrNo } from '../cells/keywords.js';
import { email } from '../cells/text.js';
import { updated } from '../changes.js';
import { nameColumns, nameIn } from './names.js';

const columns = {
  email: {
    required: true,
    identifies: true,
    read: email,
    synonyms: ['email address', 'mail', 'work email', 'staff email'],
  },
  ...nameColumns(['staff name', 'employee name']),
  role: {
    required: true,
    read: keyword(ROLES, {
      coach: ['behavior coach', 'behaviour coach', 'instructional coach'],
      teacher: ['lead teacher', 'classroom teacher'],
    }),
    synonyms: ['position', 'job title'],
  },
  active: { read: yesOrNo(['active'], ['inactive']), synonyms: ['is active', 'status', 'enabled'] },
};

export const loadMembers = (tx, environment) =>
  tx.rows(sql`
    SELECT u.id, u.email, u.name, u.role, m.active
    FROM memberships m JOIN users u ON u.id = m.user_id
    WHERE m.environment_id = ${environment.id} ORDER BY u.email`);

export const byEmail = (people) => new Map(people.map((person) => [person.email, person]));

async function load(tx, environment) {
  // Schools share accounts, so their staff imports take turns.
  await tx.rows(sql`SELECT pg_advisory_xact_lock(hashtext('import staff'))`);
  return { members: byEmail(await loadMembers(tx, environment)) };
}

const loadFromOtherSchools = ({ tx, environment }, rows) =>
  tx.rows(sql`
    SELECT id, email, name, role FROM users u
    WHERE email = ANY (${rows.map((row) => row.values.email)}) AND EXISTS (
      SELECT FROM memberships WHERE user_id = u.id AND environment_id <> ${environment.id})`);

async function plan(run, rows, { members }) {
  const elsewhere = byEmail(await loadFromOtherSchools(run, rows));
  const people = run
    .merge(rows, (values) => values.email)
    .flatMap((row) => {
      const { email, role, active } = row.values;
      const [stored, shared] = [members.get(email), elsewhere.get(email)];
      const name = nameIn(run, row, { isNew: !stored, what: 'member of staff' });
      if (!stored) run.requireForNew(row, 'member of staff', ['role']);
      if (shared && role && role !== shared.role) {
        const cause = `${email} also belongs to another school, as ${shared.role}. One school’s import can’t change that role.`;
        run.problem(row, 'role', cause);
      }
      const blank = { id: shared?.id ?? randomUUID(), email, active: true };
      const person = updated(stored ?? blank, { name, role, active });
      return run.count(email, stored, person) ? [person] : [];
    });

  const deactivated = people.filter(({ email, active }) => !active && members.get(email)?.active);
  for (const { email } of deactivated) run.note('Deactivated and signed out', email);

  return async () => {
    const environmentId = run.environment.id;
    const users = people.map(({ id, email, name, role }) => ({ id, email, name, role }));
    const memberships = people.map(({ id, active }) => ({ environmentId, userId: id, active }));
    await run.store('users', 'id', users);
    await run.store('memberships', 'environment_id, user_id', memberships);
    await run.tx.rows(
      sql`DELETE FROM sessions WHERE user_id = ANY (${deactivated.map(({ id }) => id)})`,
    );
  };
}

async function exportRows(tx, environment) {
  const members = await loadMembers(tx, environment);
  return members.map(({ email, name, role, active }) => ({
    email,
    name,
    role,
    active: writeYesOrNo(active),
  }));
}

export const staff = { columns, load, plan, exportRows };
