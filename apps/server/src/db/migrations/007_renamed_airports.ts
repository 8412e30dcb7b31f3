import { sql, type Kysely } from 'kysely';

/** The former codes that an earlier release could store. Offers keep theirs, and are read as the current ones. */
const RENAMED = { PBI: 'DJT', PUM: 'KXB', SGS: 'TWT' };

export async function renameAirports(db: Kysely<unknown>) {
  for (const [former, current] of Object.entries(RENAMED)) {
    await sql`update users set home_airport_code = ${current} where home_airport_code = ${former}`.execute(
      db,
    );
    for (const codes of ['origin_codes', 'dest_codes'].map((name) => sql.ref(name))) {
      // A list that has both codes loses the former one.
      await sql`
        update alerts set ${codes} = case
          when ${codes} like ${`%${current}%`} then trim(replace(${codes} || ',', ${`${former},`}, ''), ',')
          else replace(${codes}, ${former}, ${current})
        end
        where ${codes} like ${`%${former}%`}`.execute(db);
    }
  }
}
