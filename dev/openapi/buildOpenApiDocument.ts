import {
  apiVersion,
  endpointNames,
  endpoints,
  hasRequestBody,
  pathParameterPattern,
  problemSchema,
  type Endpoint,
} from '@handrail/contract';
import { z } from 'zod';

const idempotencyKeyParameter = {
  name: 'Idempotency-Key',
  in: 'header',
  description: 'A request repeated with the same key returns the record that the first one created.',
  schema: { type: 'string', maxLength: 200 },
};

function convertSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    override({ jsonSchema }) {
      // A newer server may add fields.
      if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
    },
  });
  return jsonSchema;
}

function describeResponses({ response, creates, redirects }: Endpoint): object {
  const problem = { default: { $ref: '#/components/responses/Problem' } };
  if (response instanceof z.ZodVoid) return { 204: { description: 'No content' }, ...problem };
  const content = { 'application/json': { schema: convertSchema(response, 'output') } };
  if (redirects) return { 302: { description: 'Redirect to `location`', content }, ...problem };
  return { [creates ? 201 : 200]: { description: creates ? 'Created' : 'OK', content }, ...problem };
}

function describeOperation(operationId: string, endpoint: Endpoint): object {
  const pathFields = [...endpoint.path.matchAll(pathParameterPattern)].map(([, field]) => field);
  const { properties = {}, required = [] } = convertSchema(endpoint.input, 'input');
  const isInBody = (name: string): boolean => hasRequestBody(endpoint) && !pathFields.includes(name);

  const parameters = Object.entries(properties)
    .filter(([name]) => !isInBody(name))
    .map(([name, schema]) => ({
      name,
      in: pathFields.includes(name) ? 'path' : 'query',
      required: required.includes(name),
      schema,
    }));
  const bodySchema = {
    type: 'object',
    properties: Object.fromEntries(Object.entries(properties).filter(([name]) => isInBody(name))),
    required: required.filter(isInBody),
  };

  return {
    operationId,
    summary: endpoint.summary,
    'x-permission': endpoint.permission,
    security: endpoint.permission === 'public' ? [] : [{ bearerToken: [] }],
    parameters: endpoint.creates ? [...parameters, idempotencyKeyParameter] : parameters,
    ...(hasRequestBody(endpoint) && {
      requestBody: { content: { 'application/json': { schema: bodySchema } } },
    }),
    responses: describeResponses(endpoint),
  };
}

export function buildOpenApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const name of endpointNames) {
    const endpoint: Endpoint = endpoints[name];
    const operations = (paths[endpoint.path.replace(pathParameterPattern, '{$1}')] ??= {});
    operations[endpoint.method.toLowerCase()] = describeOperation(name, endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Handrail workspace API', version: String(apiVersion) },
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Problem: {
          description: 'RFC 9457 problem details with a stable `code`',
          content: { 'application/problem+json': { schema: convertSchema(problemSchema, 'output') } },
        },
      },
    },
  };
}
