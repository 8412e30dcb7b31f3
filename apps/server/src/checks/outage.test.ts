import { allAirports } from '@fpt/core/airports';
import { expect, it } from 'vitest';
import { selling, status, type Responder } from '../testing/peer';
import { grantPremium, saveAlert, startWithPeers } from '../testing/watch';
import { FAILED_JOBS_OF_AN_OUTAGE } from './outage';

const ROUTES = 2 * FAILED_JOBS_OF_AN_OUTAGE;
const DESTS = allAirports()
  .map(({ code }) => code)
  .filter((code) => code !== 'LHR')
  .slice(0, ROUTES);

/** Alerts on `ROUTES` routes of their own. */
async function startCrowded() {
  const { server, user, gateway, searches } = await startWithPeers();
  await grantPremium(server, user);
  for (const dest of DESTS) await saveAlert(server, user, { dest_codes: [dest] });

  /** A failure that takes as long as a time-out, on the server's clock. */
  const failSlowly: Responder = (call, response) => {
    server.advanceClock(server.services.settings.FARE_PROVIDER_TIMEOUT_MS);
    return status(504)(call, response);
  };
  async function checkWith(respond: Responder) {
    gateway.calls.length = 0;
    gateway.respond = respond;
    return { ...(await server.check()), asked: searches().flatMap(({ dests }) => dests as string[]) };
  }
  return { failSlowly, checkWith };
}

it('gives up on a source that fails every call, and on other alerts each time', async () => {
  const { failSlowly, checkWith } = await startCrowded();
  const everAsked = new Set<string>();
  // A route is left out of a cycle less than half the time, so of all 40 next to never.
  for (let cycle = 0; cycle < 40 && everAsked.size < ROUTES; cycle++) {
    const { asked, ...report } = await checkWith(failSlowly);
    expect(report).toMatchObject({ checked: ROUTES, failed: ROUTES });
    expect(asked.length).toBeLessThan(0.7 * ROUTES);
    for (const dest of asked) everAsked.add(dest);
  }
  expect(everAsked).toEqual(new Set(DESTS));
}, 60_000);

it('carries on through a short outage, however many calls it fails', async () => {
  const { checkWith } = await startCrowded();
  let calls = 0;
  const report = await checkWith((...call) => (++calls <= 150 ? status(503) : selling())(...call));
  expect(report).toMatchObject({ provider_calls: ROUTES, failed: 150 });
}, 60_000);

it('serves every sound route when most of the others fail', async () => {
  const { failSlowly, checkWith } = await startCrowded();
  const sound = DESTS.slice(-50);
  const report = await checkWith((call, response) =>
    (sound.includes(call.body.dests[0]) ? selling() : failSlowly)(call, response),
  );
  expect(report).toMatchObject({ provider_calls: ROUTES, failed: ROUTES - sound.length });
}, 60_000);
