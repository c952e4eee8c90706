import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { ANYONE, PERMISSIONS } from '../access/permissions.js';

function describeAccess(permission) {
  if (permission === ANYONE) return { security: [] };
  const roles = PERMISSIONS[permission];
  if (!roles) return { security: [{ session: [] }] };
  return {
    security: [{ session: [], environment: [] }],
    description: `Roles: ${roles.join(', ')}`,
  };
}

export const openApiOptions = {
  openapi: {
    info: { title: 'Transom', version: '1' },
    components: {
      securitySchemes: {
        session: { type: 'http', scheme: 'bearer' },
        environment: { type: 'apiKey', in: 'header', name: 'X-Environment' },
      },
    },
  },
  transform(described) {
    const { schema, url } = jsonSchemaTransform(described);
    return { url, schema: { ...schema, ...describeAccess(described.route.config?.permission) } };
  },
};
