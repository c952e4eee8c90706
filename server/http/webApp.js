import fastifyStatic from '@fastify/static';

// The bundler puts a hash of the content in these files' names.
const NEVER_CHANGES = /[0-9a-f]{32}/;

async function buildFiles(app, { root }) {
  app.addHook('onSend', async (request, reply) => {
    const lasting = reply.statusCode < 400 && NEVER_CHANGES.test(request.url);
    reply.header('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  await app.register(fastifyStatic, { root, preCompressed: true });

  // A screen's address has no file behind it; the app reads it after a reload.
  app.setNotFoundHandler((request, reply) =>
    request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.code(404).send(),
  );
}

/** Serves the web build in `root` under /app/. */
export async function webApp(app, { root }) {
  await app.register(buildFiles, { root, prefix: '/app' });
  for (const path of ['/', '/app']) {
    app.get(path, { schema: { hide: true } }, (request, reply) => reply.redirect('/app/'));
  }
}
