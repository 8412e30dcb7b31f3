import { randomBytes } from 'node:crypto';
import type { TestResult } from '@fpt/core/api';
import type { Logger } from 'pino';
import type { Database, DeviceRow } from '../db/schema';
import { forgetAddress, pushTo, type Senders } from './senders';

/** Pushes to one device by the way that its drops take, and says at once how that went. */
export async function sendTestPush(
  { db, log, senders }: { db: Database; log: Logger; senders: Senders },
  device: DeviceRow,
): Promise<TestResult> {
  const message = {
    id: randomBytes(16).toString('hex'),
    title: 'Test notification',
    body: 'This is how you will hear when a fare drops.',
  };
  const outcome = await pushTo(senders, device, message);
  if (outcome.status === 'dead') await forgetAddress(db, outcome.sender, device);
  if (outcome.status === 'failed') log.warn({ id: message.id, reason: outcome.reason }, 'A test push failed');
  return { status: outcome.status === 'dead' ? 'failed' : outcome.status, message };
}
