import { fork } from 'node:child_process';
import { once } from 'node:events';

export const PRINCIPAL = 'principal@example.org';
export const RIVERBEND = 'sample-riverbend';
export const HILLCREST = 'sample-hillcrest';

/** The real server, for one test file: on the sample schools, or else on a `saved` database. */
export function openServer(saved) {
  let child;

  async function ask(...command) {
    child.send(command);
    const [{ answer, failure }] = await once(child, 'message');
    if (failure) throw new Error(failure);
    return answer;
  }

  const server = {
    signIn: (email) => ask('signIn', email),
    get: (path, school = RIVERBEND) => ask('call', PRINCIPAL, school, 'get', path),
    patch: (path, body) => ask('call', PRINCIPAL, RIVERBEND, 'patch', path, body),
    list: async (path, school) => (await server.get(path, school)).items,
    query: (text) => ask('query', text),
    lastCode: () => ask('lastCode'),
    setMinVersion: (settings) => ask('setMinVersion', settings),
  };

  beforeAll(async () => {
    child = fork(require.resolve('./serverProcess'), { execArgv: [] });
    server.url = await (saved ? ask('startFromSaved', saved) : ask('startWithSamples'));
  });
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return server;
}
