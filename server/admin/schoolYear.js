import { day } from '../http/schemas.js';
import { AdminRefusal, quoted } from './refusal.js';

/** A school year's name, as 2026-27 or 2027, and its first day: July 1 unless one is given. */
export function readSchoolYear(text, givenStart) {
  const [, first, second] = text.trim().match(/^((?:19|20|21)\d\d)(?:[-–/](\d\d|\d{4}))?$/) ?? [];
  const next = String(Number(first) + 1);
  if (!first || (second && !next.endsWith(second))) {
    throw new AdminRefusal(`${quoted(text)} is not a school year. Write it like 2026-27.`);
  }
  const year = second ? `${first}-${next.slice(2)}` : first;
  const startsOn = givenStart ?? `${first}-07-01`;
  if (!day.safeParse(startsOn).success) {
    throw new AdminRefusal(`--starts must be a date such as ${first}-08-15.`);
  }
  if (![first, next].includes(startsOn.slice(0, 4))) {
    throw new AdminRefusal(`The year ${year} can’t start on ${startsOn}.`);
  }
  return { year, startsOn };
}
