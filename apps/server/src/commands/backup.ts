import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { messageOf, OperatorError } from '../errors';
import type { Services } from '../services';

/** One snapshot, taken while others go on writing. FILE appears only once it is whole. */
export async function backup({ db }: Services, file: string): Promise<void> {
  if (existsSync(file))
    throw new OperatorError(`${file} already exists. Name a new file, so that no backup is lost.`);
  const unfinished = `${file}.${randomUUID()}.part`;
  try {
    await writeFile(unfinished, '', { mode: 0o600 });
    await sql`vacuum into ${unfinished}`.execute(db);
    await rename(unfinished, file);
  } catch (error) {
    await rm(unfinished, { force: true }).catch(() => {});
    throw new OperatorError(`Cannot write the backup to ${file}: ${messageOf(error)}`);
  }
  console.log(`Backed up to ${file}.`);
}
