import { LIMITS } from '@transom/domain/limits';
import { invalid, notFound, Refusal, tooLarge } from './refusals.js';

const UNREADABLE = 'The request could not be read. Send JSON with Content-Type: application/json.';
const FOREIGN_KEY_VIOLATION = '23503';
// PostgreSQL's codes for: no connection, read-only, login refused, gone, full, closed, stopping.
const DATABASE_AWAY = /^(08|25006|28|3D|53|55000|57P)/;
const NETWORK_AWAY = /^E(CONN|PIPE|NOENT|TIMEDOUT|NOTFOUND|AI_AGAIN|HOST|NET)/;
const CONNECTION_LOST = /connection terminated|not queryable|timeout exceeded when trying/i;

function schemaProblems({ validation, validationContext }) {
  const problems = validation.slice(0, 20).map(({ instancePath, message }) => {
    const field = instancePath.slice(1).replaceAll('/', '.') || validationContext;
    return [field, `${field}: ${message}`];
  });
  return invalid(Object.fromEntries(problems));
}

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.validation) return schemaProblems(error);
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return tooLarge(`A request can hold at most ${LIMITS.jsonBytes / 1024} kB.`);
  }
  if (error.statusCode < 500) return new Refusal(422, 'invalid', UNREADABLE);
  // Links are checked first, so this one was erased while the request was under way.
  if (error.code === FOREIGN_KEY_VIOLATION) return notFound('record');
  if (
    DATABASE_AWAY.test(error.code) ||
    NETWORK_AWAY.test(error.code) ||
    CONNECTION_LOST.test(error.message)
  ) {
    return new Refusal(503, 'unavailable', 'The server can’t reach its database. Try again soon.');
  }
  return new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.');
}

export function answerError(error, request, reply) {
  const { statusCode, code, message, fields } = asRefusal(error);
  if (statusCode >= 500) request.log.error({ req: request, err: error }, message);
  return reply.code(statusCode).send({ code, message, fields });
}
