import * as z from 'zod';
import { version } from '../package.json';
import { endpoints, type Endpoint, type Operation } from '../src/utils/api/endpoints';
import { errorBody } from '../src/utils/api/schemas';
import { OPERATIONS, OVERVIEW, SHARED_ERRORS, WRITE_ERRORS } from './contractText';
import { rolesFor } from './roles';

const JPEG = { type: 'string', format: 'binary', contentMediaType: 'image/jpeg' };
const UPLOAD = {
  'multipart/form-data': {
    schema: { type: 'object', properties: { file: JPEG }, required: ['file'] },
  },
};
const IDEMPOTENCY_KEY = {
  name: 'Idempotency-Key',
  in: 'header',
  required: true,
  description: "The queued action's id, or the photo's for an upload.",
  schema: { type: 'string' },
};

const pathParameters = (path: string) =>
  [...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));

const audience = (endpoint: Endpoint) =>
  `**For ${rolesFor(endpoint)
    .map((role) => `${role}s`)
    .join(' and ')}.**`;

export function openApiDocument() {
  const schemas = {};

  /** The schema as it is on the wire. Named parts are gathered in `schemas` and referred to. */
  function describe(schema: z.ZodType): unknown {
    const { properties, $defs } = z.toJSONSchema(z.object({ schema }), { io: 'input' });
    const relink = (value: unknown): unknown =>
      JSON.parse(JSON.stringify(value).replaceAll('#/$defs/', '#/components/schemas/'));
    Object.assign(schemas, relink($defs ?? {}));
    return relink(properties?.schema);
  }

  const json = (schema: z.ZodType) => ({ 'application/json': { schema: describe(schema) } });

  const refusals = (errors: Record<number, string>) =>
    Object.fromEntries(
      Object.entries({ ...SHARED_ERRORS, ...errors }).map(([status, description]) => [
        status,
        { description, content: json(errorBody) },
      ]),
    );

  function operation(operationId: Operation, endpoint: Endpoint) {
    const { method, path, query, body, answer } = endpoint;
    const { errors, summary, description } = OPERATIONS[operationId];
    const isSignIn = operationId === 'signIn';
    const isWrite = method !== 'get' && !isSignIn;
    const content = operationId === 'uploadPhoto' ? UPLOAD : body && json(body);
    return {
      operationId,
      summary,
      description: isSignIn ? description : `${audience(endpoint)} ${description}`,
      ...(isSignIn && { security: [] }),
      parameters: [
        ...pathParameters(path),
        ...Object.entries(query?.shape ?? {}).map(([name, schema]) => ({
          name,
          in: 'query',
          required: true,
          schema: describe(schema),
        })),
        ...(isWrite ? [IDEMPOTENCY_KEY] : []),
      ],
      ...(content && { requestBody: { required: true, content } }),
      responses: {
        200: { description: 'Success.', content: json(answer) },
        ...refusals({ ...(isWrite && WRITE_ERRORS), ...errors }),
      },
    };
  }

  const paths: Record<string, object> = {};
  for (const [name, endpoint] of Object.entries(endpoints)) {
    const { path, method } = endpoint;
    paths[path] = { ...paths[path], [method]: operation(name as Operation, endpoint) };
  }
  paths['/media/{id}'] = {
    get: {
      operationId: 'readPhoto',
      summary: 'Read a photo',
      description: `${audience(endpoints.uploadPhoto)} Where an uploaded \`url\` points. The app never calls it, so a platform may use any address that only the uploader and the office of the same company can open.`,
      parameters: pathParameters('/media/{id}'),
      responses: {
        200: { description: 'The bytes as uploaded.', content: { 'image/jpeg': { schema: JPEG } } },
        ...refusals({ 404: "`not_found`: unknown, or another user's." }),
      },
    },
  };

  return {
    openapi: '3.1.0',
    info: { title: 'Uručeno platform API', version, description: OVERVIEW },
    servers: [{ url: 'http://127.0.0.1:4000/api', description: 'The local stand-in' }],
    security: [{ token: [] }],
    paths,
    components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } }, schemas },
  };
}
