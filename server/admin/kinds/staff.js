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

const idsOf = (people) => people.map(({ id }) => id);

async function load(tx, environment) {
  // Schools share accounts, so their staff imports take turns.
  await tx.rows(sql`SELECT pg_advisory_xact_lock(hashtext('import staff'))`);
  return { members: byEmail(await loadMembers(tx, environment)) };
}

const loadFromOtherSchools = ({ tx, environment }, rows) =>
  tx.rows(sql`
    SELECT u.id, u.email, u.name, u.role, bool_or(m.active) AS active
    FROM users u JOIN memberships m ON m.user_id = u.id AND m.environment_id <> ${environment.id}
    WHERE u.email = ANY (${rows.map((row) => row.values.email)}) GROUP BY u.id`);

/** A name and a role are the same in every school, so one can't change them under another. */
function keepShared(run, row, person, { email, name, role }) {
  if (person.role && person.role !== role) {
    const cause = `${email} also belongs to another school, as ${role}. One school’s import can’t change that role.`;
    run.problem(row, 'role', cause);
  }
  if (person.name !== name) {
    run.note('Name kept, because they also belong to another school', `${email}: ${name}`);
  }
  return { ...person, name };
}

async function plan(run, rows, { members }) {
  const elsewhere = byEmail(await loadFromOtherSchools(run, rows));
  const people = run
    .merge(rows, (values) => values.email)
    .flatMap((row) => {
      const { email, role, active } = row.values;
      const [stored, shared] = [members.get(email), elsewhere.get(email)];
      const name = nameIn(run, row, { isNew: !stored, what: 'member of staff' });
      if (!stored) run.requireForNew(row, 'member of staff', ['role']);
      const blank = { id: shared?.id ?? randomUUID(), email, active: true };
      const given = updated(stored ?? blank, { name, role, active });
      const person = shared?.active ? keepShared(run, row, given, shared) : given;
      return run.count(email, stored, person) ? [person] : [];
    });

  const deactivated = people.filter(({ email, active }) => !active && members.get(email)?.active);
  const reassigned = people.filter(({ email, role }) => {
    const before = members.get(email) ?? elsewhere.get(email);
    return before && before.role !== role;
  });
  for (const { email } of deactivated) run.note('Deactivated and signed out', email);
  for (const { email } of reassigned) run.note('Given a new role and signed out', email);

  return async () => {
    const environmentId = run.environment.id;
    const users = people.map(({ id, email, name, role }) => ({ id, email, name, role }));
    const memberships = people.map(({ id, active }) => ({ environmentId, userId: id, active }));
    await run.store('users', 'id', users);
    await run.store('memberships', 'environment_id, user_id', memberships);
    const signedOut = idsOf([...deactivated, ...reassigned]);
    await run.tx.rows(sql`DELETE FROM sessions WHERE user_id = ANY (${signedOut})`);
    // The feed names children whom the new role may not see.
    await run.tx.rows(sql`DELETE FROM notifications WHERE user_id = ANY (${idsOf(reassigned)})`);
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
