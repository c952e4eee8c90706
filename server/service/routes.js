import { ANYONE } from '../access/permissions.js';
import { sql } from '../db/sql.js';
import { route } from '../http/schemas.js';

export async function serviceRoutes(app) {
  app.get('/health', route(ANYONE, 'Whether the server reaches its database'), async () => {
    await app.db.row(sql`SELECT 1`);
    return { status: 'ok' };
  });

  app.get('/config', route(ANYONE, 'The minimum app version and the store links'), () =>
    app.db.row(sql`SELECT min_version, ios_url, android_url FROM app_config`),
  );

  app.get('/openapi.json', route(ANYONE, 'This description of the API'), async () => app.swagger());
}
