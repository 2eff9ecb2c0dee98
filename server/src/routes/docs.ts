import {
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { apiErrorSchema } from '@rotalight/core/api/ApiError';
import { Router } from 'express';
import { serve, setup } from 'swagger-ui-express';
import type { z } from 'zod';
import type { Route } from './route';

const CONVENTIONS = `Instants are ISO 8601 in UTC, dates are \`YYYY-MM-DD\`, and money and hours are decimal strings.
A list is \`{items, nextCursor}\`. Somebody else's record is a 404.

A write from the phone's outbox carries \`id\`, which is applied once, and \`at\`, the phone's time when it was made.
The header \`X-Device-Time\` carries the phone's time when it was sent, so that a wrong clock can be corrected.`;

function contentOf(jsonSchema?: z.ZodType, otherType?: string) {
  if (jsonSchema) return { 'application/json': { schema: jsonSchema } };
  const bytes = { type: 'string', format: 'binary' } as const;
  return otherType ? { [otherType]: { schema: bytes } } : undefined;
}

function describe({ method, path, roles, contract }: Route): RouteConfig {
  const taken = contentOf(contract.body, contract.takes);
  const answered = contentOf(contract.answer, contract.sends);
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary: contract.summary,
    tags: [path.replace(/^\/((admin\/)?[^/]+).*/, '$1')],
    security: roles ? [{ accessToken: [] }] : [],
    request: {
      params: contract.params,
      query: contract.query,
      body: taken && { content: taken },
    },
    responses: {
      [answered ? 200 : 204]: { description: 'Done', content: answered },
      default: { description: 'Refused', content: contentOf(apiErrorSchema) },
    },
  };
}

export function docsRouter(routes: Route[]): Router {
  const reference = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'accessToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map(route => ({
      type: 'route' as const,
      route: describe(route),
    })),
  ]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Rotalight API', version: '1', description: CONVENTIONS },
  });

  return Router()
    .get('/openapi.json', (_request, response) => response.json(reference))
    .use(serve)
    .get(
      '/',
      setup(reference, {
        customSiteTitle: reference.info.title,
        swaggerOptions: { validatorUrl: null },
      }),
    );
}
