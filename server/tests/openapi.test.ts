import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { endpoints, type Endpoint, type Operation } from '../../src/utils/api/endpoints';
import { playExamples } from '../contract/examples';
import { openApiDocument } from '../openapi';

const committed = JSON.parse(readFileSync(join(__dirname, '../../docs/openapi.json'), 'utf8'));
const { paths, components } = committed;

test('docs/openapi.json is what `npm run openapi` writes', () => {
  expect(committed).toEqual(openApiDocument());
});

test.each(Object.keys(endpoints) as Operation[])("the app can read %s's example", (name) => {
  const { reader, body }: Endpoint = endpoints[name];
  const example = playExamples()[name];
  expect(reader.safeParse(example.answer).error).toBeUndefined();
  expect(body?.safeParse(example.body).error).toBeUndefined();
});

test('only four routes are optional', () => {
  const operations = Object.values<object>(paths).flatMap(Object.values);
  expect(
    operations.filter((one) => one['x-optional']).map(({ operationId }) => operationId),
  ).toEqual(['listSettlements', 'reopen', 'findBatch', 'readPhoto']);
});

test.each([
  ['DeliveryEvent', ['id', 'shipmentId', 'courierId', 'outcome', 'occurredAt']],
  [
    'Settlement',
    ['id', 'workDayId', 'takings', 'expensesTotal', 'payoutsTotal', 'cashToHandOver', 'state'],
  ],
  ['CurrentDay', ['workDay']],
  ['Error', ['code']],
])('%s requires only the fields that every platform has', (name, required) => {
  expect(components.schemas[name].required).toEqual(required);
});

test('a write may answer with anything, unless the app needs its answer', () => {
  const needed = Object.keys(paths).filter(
    (path) => paths[path].post && !paths[path].post.responses['2XX'],
  );
  expect(needed).toEqual(['/auth/sign-in', '/media']);
});
