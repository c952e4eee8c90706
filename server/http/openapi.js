import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { ANYONE, PERMISSIONS } from '../access/permissions.js';

const REFUSAL = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string' },
    fields: { type: 'object', additionalProperties: { type: 'string' } },
  },
};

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
      responses: {
        Refusal: {
          description: 'A refusal, with a message fit to show and one for each wrong field',
          content: { 'application/json': { schema: REFUSAL } },
        },
      },
      securitySchemes: {
        session: { type: 'http', scheme: 'bearer' },
        environment: { type: 'apiKey', in: 'header', name: 'X-Environment' },
      },
    },
  },
  // A route's `form` is a body that it reads as a stream, so it is described and not validated.
  transform({ schema: { form, ...given } = {}, ...described }) {
    const { schema, url } = jsonSchemaTransform({ ...described, schema: { body: form, ...given } });
    return { url, schema: { ...schema, ...describeAccess(described.route.config?.permission) } };
  },
  transformObject({ openapiObject }) {
    for (const { responses } of Object.values(openapiObject.paths).flatMap(Object.values)) {
      responses.default = { $ref: '#/components/responses/Refusal' };
    }
    return openapiObject;
  },
};
