import { LIMITS } from '@transom/domain/limits';
import { z } from 'zod';

const inThisEra = (value) => value >= '1900' && value < '2200';
const OUTSIDE_THIS_ERA = { error: 'must be between the years 1900 and 2199' };

export const id = z.guid({ error: 'must be a UUID' }).toLowerCase();
export const ids = z.array(id).transform((given) => [...new Set(given)]);
export const day = z.iso
  .date({ error: 'must be a date such as 2027-01-31' })
  .refine(inThisEra, OUTSIDE_THIS_ERA);
export const instant = z.iso
  .datetime({ offset: true, error: 'must be an ISO 8601 time with its offset' })
  .refine(inThisEra, OUTSIDE_THIS_ERA)
  .transform((value) => new Date(value).toISOString());

/** PostgreSQL can store neither NUL nor half a surrogate pair. */
export const text = z
  .string({ error: 'must be text' })
  .trim()
  .refine((value) => value.isWellFormed() && !value.includes('\0'), {
    error: 'holds a character that can’t be stored',
  });

/** Counted in characters, as the forms count them. */
export const textUpTo = (most) =>
  text
    .refine((value) => [...value].length <= most, {
      error: `can be at most ${most.toLocaleString('en')} characters`,
    })
    .meta({ maxLength: most });

export const filledTextUpTo = (most) => textUpTo(most).min(1, 'can’t be empty');

/** Text that may be left out. Many clients write null for none, which reads as empty. */
export const optionalText = (schema = text) =>
  schema
    .nullable()
    .transform((value) => value ?? '')
    .optional();

export const byId = z.object({ id });

/** A list's query string: paging, plus the list's own filters, all optional. */
export const listQuery = (filters = {}) =>
  z
    .object({ cursor: textUpTo(1000), ...filters })
    .partial()
    .extend({ limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(50) });

/** A route's options. `permission` names a row of access/permissions.js. */
export const route = (permission, summary, schemas) => ({
  config: { permission },
  schema: { summary, ...schemas },
});
