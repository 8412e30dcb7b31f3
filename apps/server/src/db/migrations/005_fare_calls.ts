import type { Kysely } from 'kysely';
import { key, required } from './columns';

export async function addFareCalls({ schema }: Kysely<unknown>) {
  await schema
    .createTable('fare_calls')
    .addColumn('day', 'integer', key)
    .addColumn('calls', 'integer', required)
    .addColumn('checks', 'integer', required)
    .execute();
}
