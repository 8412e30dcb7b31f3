import type { Kysely } from 'kysely';

export async function addGrantedUntil({ schema }: Kysely<unknown>) {
  await schema.alterTable('users').addColumn('granted_until', 'bigint').execute();
}
