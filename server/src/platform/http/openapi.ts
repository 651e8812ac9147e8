import { errorBodySchema } from '@chef-hire/core/common/errors';
import fastifySwagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { DEFAULT_ACCESS } from './access';
import type { Api } from './api';

const BEARER_SECURITY = [{ sessionToken: [] }];

/** Must be registered before the routes that it describes. */
export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Chef Hire API',
        version: '1',
        description: 'Amounts are integer minor units. Instants are UTC.',
      },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const access = document.route.config?.access ?? DEFAULT_ACCESS;
      const schema = {
        ...document.schema,
        security: access === 'user' || access === 'operator' ? BEARER_SECURITY : [],
        response: {
          ...(document.route.schema?.response as object | undefined),
          default: errorBodySchema,
        },
        hide: !document.url.startsWith('/api/') || document.route.schema?.hide,
      };
      return jsonSchemaTransform({ ...document, schema });
    },
    transformObject: jsonSchemaTransformObject,
  });

  api.get('/api/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () =>
    api.swagger(),
  );
}
