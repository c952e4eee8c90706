import { format } from 'node:util';

const logged = [];

for (const level of ['error', 'warn']) console[level] = (...parts) => logged.push(format(...parts));

afterEach(() => expect(logged.splice(0)).toEqual([]));
