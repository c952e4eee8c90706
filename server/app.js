import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { LIMITS } from '@transom/domain/limits';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { guardRequests } from './access/guard.js';
import { rememberSchoolFigures } from './dashboard/schoolFigures.js';
import { FEATURES } from './features.js';
import { answerError } from './http/errors.js';
import { logSerializers } from './http/logging.js';
import { openApiOptions } from './http/openapi.js';
import { notFound, tooMany } from './http/refusals.js';
import { webApp } from './http/webApp.js';

const SECURITY_HEADERS = {
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  contentSecurityPolicy: {
    directives: {
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      upgradeInsecureRequests: null,
    },
  },
};

async function api(app, { rateLimitPerMinute }) {
  guardRequests(app);
  await app.register(rateLimit, {
    max: rateLimitPerMinute,
    // A whole school shares one IP address.
    keyGenerator: (request) => request.viewer?.uid ?? request.ip,
    errorResponseBuilder: (request, { after }) =>
      tooMany(`Too many requests. Try again in ${after}.`),
  });
  // Children's records must not outlive a sign-out in a browser's or a proxy's cache.
  app.addHook('onSend', async (request, reply) => void reply.header('Cache-Control', 'no-store'));
  for (const feature of FEATURES) await app.register(feature);
}

/** No body reads as an empty one, so that a refusal names the missing field. */
function acceptEmptyBodies(app) {
  app.addHook('preValidation', async (request) => void (request.body ??= {}));
  // Many clients label every POST as JSON, an action with no body included.
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parse(request, body, done),
  );
}

/** Many clients send every parameter, with those they have no value for left empty. */
function dropEmptyQueryValues(app) {
  app.addHook('preValidation', async (request) => {
    const given = Object.entries(request.query).filter(([, value]) => value !== '');
    request.query = Object.fromEntries(given);
  });
}

/** A connection kept alive after its last answer would hold up the shutdown for over a minute. */
function hangUpWhenClosing(app) {
  let closing = false;
  app.addHook('preClose', async () => void (closing = true));
  app.addHook('onSend', async (request, reply) => {
    if (closing) reply.header('Connection', 'close');
  });
}

export async function buildServer(options) {
  const { db, mailer, webRoot, trustProxy, rateLimitPerMinute, logStream } = options;
  const app = Fastify({
    trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    logger: { level: 'warn', serializers: logSerializers, stream: logStream },
    frameworkErrors: answerError,
  });
  app.decorate('db', db);
  app.decorate('mailer', mailer);
  app.decorate('figuresFor', rememberSchoolFigures(db));
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(notFound('address'), request, reply));
  acceptEmptyBodies(app);
  dropEmptyQueryValues(app);
  hangUpWhenClosing(app);

  await app.register(helmet, SECURITY_HEADERS);
  // Any origin may call: a session is a bearer token, which browsers never attach by themselves.
  await app.register(cors, { methods: 'GET,HEAD,POST,PUT,PATCH,DELETE', maxAge: 7200 });
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    // A screen's answer is compressed in less time than a stream takes to set up.
    syncThreshold: 65_536,
    globalDecompression: false,
  });
  await app.register(swagger, openApiOptions);
  await app.register(api, { rateLimitPerMinute });
  if (webRoot) await app.register(webApp, { root: webRoot });
  return app;
}
