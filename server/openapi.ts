import * as z from 'zod';
import { version } from '../package.json';
import {
  endpoints,
  SCAN_AGE_HEADER,
  type Endpoint,
  type Operation,
} from '../src/utils/api/endpoints';
import { currentDay, errorBody, workDay } from '../src/utils/api/schemas';
import { ADDITIONS } from './contract/additions';
import { gatherSchemas, optional } from './contract/components';
import { playExamples } from './contract/examples';
import {
  OPERATIONS,
  OPTIONAL_SHARED_ERRORS,
  OPTIONAL_WRITE_ERRORS,
  SHARED_ERRORS,
  WRITE_ERRORS,
  type Errors,
} from './contract/operations';
import { OVERVIEW } from './contract/overview';
import { rolesFor } from './roles';

const TEXT = { type: 'string' };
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
  description:
    "The queued action's id, or the photo's for an upload. A platform that tells repeats by the body may ignore it.",
  schema: TEXT,
};

const header = (description: string) => ({ ...optional(description), schema: TEXT });

const IF_NONE_MATCH = {
  name: 'If-None-Match',
  in: 'header',
  ...header('The `ETag` of the last answer that the app read.'),
};
const SCAN_AGE = {
  name: SCAN_AGE_HEADER,
  in: 'header',
  ...optional(
    `Whole milliseconds since the parcel was scanned, worked out anew at each attempt. ${ADDITIONS.scanAge.buys}`,
  ),
  schema: { type: 'integer', minimum: 0 },
};
const READ_HEADERS = {
  ETag: header(ADDITIONS.conditional.buys),
  'Content-Encoding': header(`\`gzip\`. ${ADDITIONS.gzip.buys}`),
  'Cache-Control': header(`\`no-store\`. ${ADDITIONS.noStore.buys}`),
};
const LINK = header('`<…>; rel="next"`, for a list that comes in pages.');
const RETRY_AFTER = header('Seconds or a date. The app waits that long.');
const NOT_MODIFIED = {
  304: optional('Nothing has changed since the answer that `If-None-Match` names.'),
};
const ANY_SUCCESS = {
  '2XX': {
    description: 'A success with any other JSON, or a 204, serves too. An empty 200 does not.',
  },
};

/** Optional to a platform, which may ignore them, and yet always in the app's request. */
const ALWAYS_SENT: Partial<Record<Operation, object>> = {
  recordOutcome: { required: ['workDayId'] },
  settle: { required: ['unacceptedCash'] },
};
const CODES_WITH_SHIPMENT = ['reassigned', 'not_receivable'];

const pathParameters = (path: string, examples: Record<string, string>) =>
  [...path.matchAll(/\{(\w+)\}/g)].map(([, name = '']) => ({
    name,
    in: 'path',
    required: true,
    schema: TEXT,
    example: examples[name],
  }));

const audience = (endpoint: Endpoint) =>
  `**For ${rolesFor(endpoint)
    .map((role) => `${role}s`)
    .join(' and ')}.**`;

export function openApiDocument() {
  const { schemas, describe } = gatherSchemas();
  const examples = playExamples();

  const json = (schema: z.ZodType, example: unknown, more?: object) => ({
    'application/json': { schema: { ...describe(schema), ...more }, example },
  });

  function refusals(errors: Errors, isOptional = false) {
    const entries = Object.entries(errors).map(([status, description]) => {
      const [, code = ''] = description.split('`');
      const shipment = CODES_WITH_SHIPMENT.includes(code) && examples.findShipment.answer;
      const response = {
        ...(isOptional ? optional(description) : { description }),
        ...(status === '429' && { headers: { 'Retry-After': RETRY_AFTER } }),
        content: json(errorBody, shipment ? { code, shipment } : { code }),
      };
      return [status, response];
    });
    return Object.fromEntries(entries);
  }

  function answerOf(operationId: Operation, { answer }: Endpoint) {
    if (operationId !== 'currentDay') return json(answer, examples[operationId].answer);
    return {
      'application/json': {
        schema: describe(z.union([workDay, z.null(), currentDay])),
        examples: {
          required: { summary: 'The day alone', value: examples.openDay.answer },
          optional: { summary: 'The day with its work', value: examples.currentDay.answer },
        },
      },
    };
  }

  function successes(operationId: Operation, endpoint: Endpoint) {
    const content = answerOf(operationId, endpoint);
    if (endpoint.method === 'get') {
      const headers = {
        ...READ_HEADERS,
        ...(endpoint.answer instanceof z.ZodArray && { Link: LINK }),
      };
      const absent = endpoint.mayBeAbsent && { 204: { description: 'There is none.' } };
      return { 200: { description: 'Success.', headers, content }, ...absent, ...NOT_MODIFIED };
    }
    const needsAnswer = !endpoint.reader.safeParse(null).success;
    if (needsAnswer) return { 200: { description: 'Success.', content } };
    return { 200: { description: 'Success, in the preferred form.', content }, ...ANY_SUCCESS };
  }

  function operation(operationId: Operation, endpoint: Endpoint) {
    const { method, path, query, body } = endpoint;
    const text = OPERATIONS[operationId];
    const example = examples[operationId];
    const isSignIn = operationId === 'signIn';
    const isWrite = method !== 'get' && !isSignIn;
    const content =
      operationId === 'uploadPhoto'
        ? UPLOAD
        : body && json(body, example.body, ALWAYS_SENT[operationId]);
    const paragraphs = [
      !isSignIn && audience(endpoint),
      text.required && `**Required.** ${text.required}`,
      text.optional && optional(text.optional).description,
    ];
    return {
      operationId,
      summary: text.summary,
      description: paragraphs.filter(Boolean).join('\n\n'),
      ...(text.required ? { tags: ['Required'] } : { tags: ['Optional'], 'x-optional': true }),
      ...(isSignIn && { security: [] }),
      parameters: [
        ...pathParameters(path, example.params),
        ...Object.entries(query?.shape ?? {}).map(([name, schema]) => ({
          name,
          in: 'query',
          required: true,
          schema: describe(schema),
          example: example.params[name],
        })),
        ...(isWrite ? [IDEMPOTENCY_KEY] : []),
        ...(operationId === 'receive' ? [SCAN_AGE] : []),
        ...(method === 'get' ? [IF_NONE_MATCH] : []),
      ],
      ...(content && { requestBody: { required: true, content } }),
      responses: {
        ...successes(operationId, endpoint),
        ...refusals({ ...SHARED_ERRORS, ...(isWrite && WRITE_ERRORS), ...text.errors }),
        ...refusals(
          {
            ...OPTIONAL_SHARED_ERRORS,
            ...(isWrite && OPTIONAL_WRITE_ERRORS),
            ...text.optionalErrors,
          },
          true,
        ),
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
      ...optional(
        `${audience(endpoints.uploadPhoto)} Where an uploaded \`url\` points. The app never calls it, so a platform may use any address that only the uploader and the office of the same company can open.`,
      ),
      tags: ['Optional'],
      parameters: pathParameters('/media/{id}', {}),
      responses: {
        200: { description: 'The bytes as uploaded.', content: { 'image/jpeg': { schema: JPEG } } },
        ...refusals({ ...SHARED_ERRORS, 404: "`not_found`: unknown, or another user's." }),
      },
    },
  };

  return {
    openapi: '3.1.0',
    info: { title: 'Uručeno platform API', version, description: OVERVIEW },
    servers: [{ url: 'http://127.0.0.1:4000/api', description: 'The local stand-in' }],
    tags: [
      { name: 'Required', description: 'Routes that the app cannot work without.' },
      { name: 'Optional', description: 'Routes that the app works without.' },
    ],
    security: [{ token: [] }],
    paths,
    components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } }, schemas },
  };
}
