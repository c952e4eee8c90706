// Every school, person and score in these tests is made up.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { fileURLToPath } from 'node:url';
import { todayIn } from '@transom/domain/calendar';
import Papa from 'papaparse';
import { startTestServer } from '../../../../dev/testing/testServer.js';
import { LOGINS, RIVERBEND, WORKED_EXAMPLE_FILES } from '../../../../dev/workedExample.js';
import { addEnvironment } from '../../../admin/environments.js';
import { exportCsv } from '../../../admin/exportCsv.js';
import { importFile } from '../../../admin/importFile.js';
import { AdminRefusal } from '../../../admin/refusal.js';

const MAIN = fileURLToPath(new URL('../../../admin/main.js', import.meta.url));

export const today = () => todayIn(RIVERBEND.timeZone);

export const counts = ({ added, changed, unchanged }) => [added, changed, unchanged];

/** The lines of the report's note whose heading matches. */
export const noted = ({ notes }, heading) =>
  Object.entries(notes).find(([text]) => heading.test(text))?.[1];

export const places = ({ problems }) => problems.map(({ row, column }) => [row, column]);

/** One server for a test file, with ways to add schools to it and to run the command. */
export async function openOffice() {
  const server = await startTestServer();
  const { db } = server;
  const folder = await mkdtemp(join(tmpdir(), 'transom-admin-'));
  after(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));

  /** `content` is text, bytes or a list of lines. */
  async function save(content) {
    const file = join(folder, randomUUID());
    await writeFile(file, Array.isArray(content) ? `${content.join('\n')}\n` : content);
    return file;
  }

  function schoolCalled(environmentId) {
    const school = {
      id: environmentId,
      import: async (kind, content, options) =>
        importFile(db, { environmentId, kind, file: await save(content), ...options }),
      async refusal(...file) {
        const outcome = await school.import(...file).catch((error) => error);
        assert.ok(outcome instanceof AdminRefusal, outcome.stack ?? 'The file was imported.');
        return outcome;
      },
      export: (kind) => exportCsv(db, { environmentId, kind }),
      records: async (kind) => Papa.parse(await school.export(kind), { header: true }).data,
      recordsOf: async (kind, id) =>
        (await school.records(kind)).filter((record) => record.student_id === id),
      as: (email = LOGINS.principal) => server.as(email, environmentId),
      async childId(studentNumber) {
        const { items } = await (await school.as()).get('/students');
        return items.find((child) => child.studentNumber === studentNumber).id;
      },
      async profile(roomName) {
        const principal = await school.as();
        const { items } = await principal.get('/classrooms');
        const room = items.find(({ name }) => name === roomName);
        return principal.get(`/classrooms/${room.id}/profile`);
      },
    };
    return school;
  }

  /** A school with the worked example's files: all of them, or those before the kind `upTo`. */
  async function addSchool({ upTo } = {}) {
    const { id: environmentId } = await addEnvironment(db, { id: randomUUID(), ...RIVERBEND });
    for (const { kind, file } of WORKED_EXAMPLE_FILES) {
      if (kind === upTo) break;
      await importFile(db, { environmentId, kind, file });
    }
    return schoolCalled(environmentId);
  }

  /** Runs the real command. The promise also carries its `child` process. */
  function admin(args, variables = { DATABASE_URL: server.databaseUrl }) {
    let child;
    const options = { cwd: folder, env: { ...process.env, ...variables } };
    const ended = new Promise((resolve) => {
      child = execFile(process.execPath, [MAIN, ...args], options, (error, stdout, stderr) =>
        resolve({ code: error ? error.code : 0, stdout, stderr }),
      );
    });
    return Object.assign(ended, { child });
  }

  return { server, db, save, addSchool, admin };
}
