import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createCallQueue, type Caller } from './callQueue';

/** A queue with one place, which is taken until `drain` is called. */
async function busyQueue() {
  const enqueue = createCallQueue(1);
  const leave = await enqueue({ urgency: 'check' });
  const started: string[] = [];
  return {
    enqueue,
    add(count: number, caller: Caller) {
      for (let call = 0; call < count; call++) {
        enqueue(caller).then(
          (done) => (started.push(caller.account ?? caller.urgency), done()),
          () => {},
        );
      }
    },
    async drain() {
      leave();
      await nextTurn();
      return started.join(' ');
    },
  };
}

it('starts a confirm next, however much waits', async () => {
  const { add, drain } = await busyQueue();
  add(100, { urgency: 'search', account: 'wide' });
  add(100, { urgency: 'check' });
  add(1, { urgency: 'confirm', account: 'booking' });
  expect(await drain()).toMatch(/^booking /);
});

it('gives checks every other place, and shares the rest between accounts', async () => {
  const { add, drain } = await busyQueue();
  add(4, { urgency: 'search', account: 'wide' });
  add(4, { urgency: 'check' });
  add(1, { urgency: 'search', account: 'narrow' });
  expect(await drain()).toBe('wide check narrow check wide check wide check wide');
});

it('drops cancelled calls from the line, and loses no place', async () => {
  const { enqueue, add, drain } = await busyQueue();
  const hangUp = new AbortController();
  add(50, { urgency: 'search', account: 'gone', signal: hangUp.signal });
  add(1, { urgency: 'search', account: 'here' });
  hangUp.abort();
  add(1, { urgency: 'search', account: 'gone', signal: hangUp.signal });
  expect(await drain()).toBe('here');
  await expect(enqueue({ urgency: 'check' })).resolves.toBeTypeOf('function');
});
