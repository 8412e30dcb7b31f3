import type { Kysely } from 'kysely';
import { belongsTo, required } from './columns';

export async function addPurchases({ schema }: Kysely<unknown>) {
  await schema
    .createTable('purchases')
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint('purchases_key', ['user_id', 'id'])
    .execute();
}
