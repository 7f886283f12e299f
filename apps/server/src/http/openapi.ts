import swagger from '@fastify/swagger';
import type { Endpoint } from '@shuttle/domain/contract/endpoint';
import { errorBody } from '@shuttle/domain/contract/errors';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

function describeSuccess({ response, contentType }: Endpoint) {
  if (!response) return { 204: z.undefined().describe('Done.') };
  return { 200: contentType ? { content: { [contentType]: { schema: response } } } : response };
}

/** The Fastify schema that validates an endpoint's input and output and documents it. */
export function describeEndpoint(endpoint: Endpoint): FastifySchema & { 'x-access': string } {
  const { summary, access, params, query, body } = endpoint;
  return {
    summary,
    'x-access': access,
    security: access === 'public' ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...describeSuccess(endpoint), '4xx': errorBody, '5xx': errorBody },
  };
}

/** Validates a response and drops its undeclared fields, with code generated for its schema. */
function compileSerializer({ schema }: { schema: z.ZodType }) {
  const compiledSchema = z.compile(schema);
  return (response: unknown) => JSON.stringify(compiledSchema.parse(response));
}

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Shared Commuter Shuttle', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
