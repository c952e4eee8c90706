import { format } from 'node:util';

const logged = [];

for (const level of ['error', 'warn']) console[level] = (...parts) => logged.push(format(...parts));

/** The errors and warnings so far. Any that a test leaves untaken fail it. */
export const takeLogged = () => logged.splice(0);

afterEach(() => expect(takeLogged()).toEqual([]));
