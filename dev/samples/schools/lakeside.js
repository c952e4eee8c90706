import { SAMPLE_LOGINS } from '../logins.js';

const [principal] = SAMPLE_LOGINS;

/** A school on its first day with Transom: a principal and nothing else. */
export const LAKESIDE = {
  id: 'sample-lakeside',
  name: 'Lakeside',
  schoolName: 'Lakeside Primary School',
  timeZone: 'America/New_York',
  seed: 3,
  staff: [principal],
  rooms: [],
};
