// Runs before the tests, so that an unusable PostgreSQL is explained once and not in every test.
import { exitOnSetupProblem } from '../postgres.js';
import { throwAwayDatabase } from './throwAwayDatabase.js';

const { drop } = await throwAwayDatabase().catch(exitOnSetupProblem);
await drop();
