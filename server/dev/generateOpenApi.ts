import { writeFile } from 'node:fs/promises';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { fileResponseSchema, noContentSchema, type Route } from '../src/http/route.ts';
import { problemSchema } from '../src/http/schemas.ts';
import { routes } from '../src/modules/index.ts';
import { liveEventSchema } from '../src/modules/live/events.ts';

const binarySchema = z.string().meta({ format: 'binary' });

function describeRequestBody({ body, maxUploadBytes }: Route): ZodRequestBody | undefined {
  if (maxUploadBytes) {
    const fields = body instanceof z.ZodObject ? body.shape : {};
    const schema = z.object({ ...fields, file: binarySchema });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeResponse({ response, hasFileFormats }: Route): ResponseConfig {
  const fileContent = { 'application/octet-stream': { schema: binarySchema } };
  if (response === noContentSchema) return { description: 'No content' };
  if (response === fileResponseSchema) return { description: 'File', content: fileContent };
  return {
    description: 'Success',
    content: { 'application/json': { schema: response }, ...(hasFileFormats && fileContent) },
  };
}

function describeRoute(route: Route): RouteConfig {
  return {
    operationId: route.operationId,
    method: route.method,
    path: route.path.replaceAll(/:(\w+)/g, '{$1}'),
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    'x-roles': [route.access].flat(),
    request: { params: route.params, query: route.query, body: describeRequestBody(route) },
    responses: {
      [route.status ?? 200]: describeResponse(route),
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
registry.registerComponent('responses', 'Problem', {
  description: 'Error',
  content: { 'application/problem+json': { schema: { $ref: '#/components/schemas/Problem' } } },
});
for (const route of routes) registry.registerPath(describeRoute(route));

const generator = new OpenApiGeneratorV31([
  ...registry.definitions,
  problemSchema,
  liveEventSchema,
]);
const document = generator.generateDocument({
  openapi: '3.1.0',
  info: {
    title: 'Tocsin API',
    version: '1',
    description: 'An account with several memberships selects one with the X-Department-Id header.',
  },
  servers: [{ url: '/api' }],
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
