// The server runs apart from Jest, whose globals are a phone's.
import { readFile } from 'node:fs/promises';
import { setMinVersion } from '@transom/server/admin/minVersion';
import { migrate } from '@transom/server/db/migrate';
import { loadSampleActivity } from '../../dev/samples/activity/index.js';
import { loadSamples } from '../../dev/samples/loadSamples.js';
import { startTestServer } from '../../dev/testing/testServer.js';

let server;

const listen = () => server.app.listen({ host: '127.0.0.1', port: 0 });

const COMMANDS = {
  async startWithSamples() {
    server = await startTestServer();
    await loadSamples(server.db);
    await loadSampleActivity(server.app);
    return listen();
  },
  async startFromSaved({ file, migrations }) {
    server = await startTestServer({
      async beforeMigrating(db) {
        await migrate(db, { count: migrations });
        await db.pool.query(await readFile(file, 'utf8'));
      },
    });
    return listen();
  },
  async signIn(email) {
    const { token, get } = await server.as(email);
    return { token, profile: await get('/me') };
  },
  call: async (email, school, method, ...request) =>
    (await server.as(email, school))[method](...request),
  query: async (text) => (await server.db.pool.query(text)).rows,
  lastCode: () => server.mail.at(-1).subject.match(/\d+/)[0],
  setMinVersion: (settings) => setMinVersion(server.db, settings),
};

process.on('message', async ([command, ...given]) => {
  try {
    process.send({ answer: await COMMANDS[command](...given) });
  } catch (error) {
    process.send({ failure: error.stack });
  }
});
process.on('disconnect', () => server?.stop());
