import swagger from '@fastify/swagger';
import { API_PREFIX } from '@tracker/core/api/protocol';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';

import { version } from '../../../package.json';
import type { Api } from './api';
import { errorSchema } from './reply-schemas';

/** Describes the routes that are added after this. */
export async function addOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Commission Tracker', version },
      servers: [{ url: API_PREFIX }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, ...route }) => {
      const response = { ...(schema.response as object), default: errorSchema };
      const { body, ...bodiless } = schema;
      const described = { ...bodiless, response, ...(route.route.method !== 'DELETE' && { body }) };
      return jsonSchemaTransform({ ...route, schema: described });
    },
    transformObject: jsonSchemaTransformObject,
  });
  api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
}
