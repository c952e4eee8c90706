/** An answer the server gives on purpose, with a message fit to show. */
export class Refusal extends Error {
  constructor(statusCode, code, message, fields) {
    super(message);
    Object.assign(this, { statusCode, code, fields });
  }
}

export const unauthorized = (message) => new Refusal(401, 'unauthorized', message);
export const forbidden = (message) => new Refusal(403, 'forbidden', message);
export const notFound = (what) => new Refusal(404, 'not_found', `This ${what} could not be found.`);
export const conflict = (message, code = 'conflict') => new Refusal(409, code, message);
export const tooLarge = (message) => new Refusal(413, 'too_large', message);
export const tooMany = (message) => new Refusal(429, 'too_many', message);

/** `fields` maps each wrong field to its message; the first is the refusal's own. */
export const invalid = (fields) => new Refusal(422, 'invalid', Object.values(fields)[0], fields);

/** Refuses with the problems that one of the domain's checks found, if it found any. */
export function refuseProblems(problems) {
  if (problems) throw invalid(problems);
}

export function found(record, what) {
  if (!record) throw notFound(what);
  return record;
}
