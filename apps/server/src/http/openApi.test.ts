import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { clientOf, startServer } from '../testing/server';

const readDescription = async () => clientOf((await startServer()).url).get('/openapi.json');

it('describes the same routes as the docs', async () => {
  const { paths } = await readDescription();
  const described = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace('{id}', ':id')}`),
  );
  const docs = readFileSync(new URL('../../../../docs/api.md', import.meta.url), 'utf8');
  const documented = [...docs.matchAll(/^\| `([A-Z]+ \S+)`/gm)].map(([, route]) => route);
  expect(described.sort()).toEqual(documented.sort());
});

it('gives the shapes of requests and replies, and says which routes are open', async () => {
  const { paths, security } = await readDescription();
  const shapeOf = (part: any) => part.content['application/json'].schema;
  const create = paths['/alerts'].post;
  expect(shapeOf(create.requestBody).required.sort()).toEqual([
    'currency',
    'depart_from',
    'depart_to',
    'dest_codes',
    'max_price',
    'origin_codes',
  ]);
  expect(shapeOf(create.requestBody).properties.cabin.enum).toContain('premium_economy');
  expect(shapeOf(create.requestBody).properties.currency.enum).toContain('JPY');
  expect(shapeOf(create.responses['201']).properties.status.enum).toContain('triggered');
  expect([security, paths['/health'].get.security]).toEqual([[{ token: [] }], []]);
});
