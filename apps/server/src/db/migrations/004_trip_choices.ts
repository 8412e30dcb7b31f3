import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const startingAt = (value: number) => (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(value);

/** An earlier alert is for one traveller, with none of these choices made. */
export async function addTripChoices({ schema }: Kysely<unknown>) {
  const alerts = schema.alterTable('alerts');
  for (const name of ['depart_weekdays', 'earliest_departure', 'latest_departure']) {
    await alerts.addColumn(name, 'text').execute();
  }
  for (const name of ['nights_min', 'nights_max', 'max_hours'])
    await alerts.addColumn(name, 'integer').execute();
  await alerts.addColumn('passengers', 'integer', startingAt(1)).execute();
  await alerts.addColumn('checked_bag', 'integer', startingAt(0)).execute();
  await alerts.addColumn('no_self_transfer', 'integer', startingAt(0)).execute();
}
