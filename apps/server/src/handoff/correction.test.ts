import { describe, expect, it } from 'vitest';
import { offer, otherOffer } from '../testing/offers';
import { selling, status, type Responder } from '../testing/peer';
import { holdFirstCall, pricesOf, startConfirming } from '../testing/watch';

const laterFlight = (price: number) => otherOffer(price, 'XY2', '2027-07-12');

const byPurpose =
  (browse: Responder, watch: Responder): Responder =>
  (call, response) =>
    (call.body.purpose === 'browse' ? browse : watch)(call, response);

describe('a confirmation corrects the alert it came from', () => {
  it('to a higher price, and leaves what was notified', async () => {
    const { server, alert, confirm, pushes } = await startConfirming();
    await server.check();
    await confirm(selling(offer(110)), { alert_id: alert.id });
    const detail = await alert.read();
    expect(detail).toMatchObject({ status: 'triggered', last_price: 110, last_notified_price: 74 });
    expect([pricesOf(detail.offers), pricesOf(detail.history)]).toEqual([[110], [74, 110]]);
    expect(pushes()).toHaveLength(1);
  });

  it('to a lower price, which only the next cycle announces', async () => {
    const { server, user, alert, confirm } = await startConfirming([offer(90)]);
    await confirm(selling(offer(60)), { alert_id: alert.id });
    expect(await alert.read()).toMatchObject({ status: 'active', last_price: 60, last_notified_price: null });
    expect(await user.get('/notifications')).toEqual({ notifications: [] });
    expect(await server.check()).toMatchObject({ pushes_sent: 1 });
  });

  it('to its next best offer, when the fare rose past it', async () => {
    const { alert, confirm } = await startConfirming([offer(74), laterFlight(79)]);
    await confirm(byPurpose(selling(offer(110)), status(500)), { alert_id: alert.id });
    expect(pricesOf((await alert.read()).offers)).toEqual([79, 110]);
  });

  it('for its own party, per person', async () => {
    const { alert, confirm, searches } = await startConfirming([offer(296)], { passengers: 4 });
    expect(await confirm(selling(offer(280)), { alert_id: alert.id })).toMatchObject({ status: 'cheaper' });
    expect(searches().at(-1)).toMatchObject({ passengers: 4 });
    expect(await alert.read()).toMatchObject({ last_price: 70, offers: [{ price: 280 }] });
  });

  it('with only the fares that meet its choices, one a flight', async () => {
    const withBag = (price: number, seller: string) => offer(price, { seller, bags: { checked: 1 } });
    const { alert, confirm } = await startConfirming([withBag(110, 'A')], { checked_bag: true });
    await confirm(selling(offer(60), withBag(105, 'A'), withBag(108, 'B')), { alert_id: alert.id });
    expect(await alert.read()).toMatchObject({ last_price: 105, offers: [{ price: 105 }] });
  });

  it('even when its other days cannot be searched', async () => {
    const { alert, confirm } = await startConfirming([offer(74), laterFlight(79)]);
    const answer = await confirm(byPurpose(selling(), status(500)), { alert_id: alert.id });
    expect(answer.status).toBe('gone');
    expect(await alert.read()).toMatchObject({ last_price: 79, offers: [{ price: 79 }] });
  });

  it('and then the rest of it, when the fare is dearer, though the wider search lists the old price', async () => {
    const { alert, confirm } = await startConfirming();
    await confirm(byPurpose(selling(offer(110)), selling(offer(74), laterFlight(85))), {
      alert_id: alert.id,
    });
    expect(pricesOf((await alert.read()).offers)).toEqual([85, 110]);
  });

  it('without losing what a cycle stored while it waited', async () => {
    const { server, gateway, alert, confirm } = await startConfirming();
    const cycleCall = holdFirstCall(selling(offer(74), laterFlight(50)));
    gateway.respond = cycleCall.respond;
    const cycle = server.check();
    await cycleCall.arrived;
    const confirmCall = holdFirstCall(selling(offer(70)));
    const answer = confirm(confirmCall.respond, { alert_id: alert.id });
    await confirmCall.arrived;
    cycleCall.release();
    await cycle;
    confirmCall.release();
    await answer;
    expect(pricesOf((await alert.read()).offers)).toEqual([50, 70]);
  });

  it('and leaves it paused', async () => {
    const { alert, confirm } = await startConfirming();
    await alert.edit({ status: 'paused' });
    await confirm(selling(offer(60)), { alert_id: alert.id });
    expect(await alert.read()).toMatchObject({ status: 'paused', last_price: 60 });
  });
});

describe('a confirmation leaves an alert alone', () => {
  it('when it does not name it', async () => {
    const { alert, confirm } = await startConfirming();
    expect(await confirm(selling(offer(110)))).toMatchObject({ status: 'dearer' });
    expect(await alert.read()).toMatchObject({ last_price: 74 });
  });

  it('when it is for another party, since the last seat may still be there for one', async () => {
    const { alert, confirm } = await startConfirming();
    const answer = await confirm(selling(otherOffer(300, 'XY2')), { alert_id: alert.id, passengers: 3 });
    expect(answer).toMatchObject({ status: 'gone', alternatives: [{ price: 300, passengers: 3 }] });
    expect(await alert.read()).toMatchObject({ last_price: 74 });
  });

  it("when it is another user's, and reveals nothing of its dates", async () => {
    const { server, gateway, alert, old } = await startConfirming();
    const stranger = await server.signUp();
    gateway.respond = selling(laterFlight(82));
    const answer = await stranger.post(`/offers/${old.id}/confirm`, { alert_id: alert.id });
    expect(answer).toMatchObject({ status: 'gone', alternatives: [] });
    const wider = await stranger.post(`/offers/${old.id}/alternatives`, { alert_id: alert.id });
    expect(wider.alternatives).toEqual([]);
    expect(await alert.read()).toMatchObject({ last_price: 74 });
  });

  it('when its trip is edited while the source is asked', async () => {
    const { alert, confirm } = await startConfirming();
    const call = holdFirstCall(selling(offer(60)), selling(laterFlight(95)));
    const answer = confirm(call.respond, { alert_id: alert.id });
    await call.arrived;
    await alert.edit({ depart_from: '2027-07-10' });
    call.release();
    await answer;
    expect(await alert.read()).toMatchObject({ last_price: 95, history: [{ price: 95 }] });
  });

  it('when it is deleted, and still confirms the flight', async () => {
    const { user, alert, confirm } = await startConfirming();
    const call = holdFirstCall(selling(offer(110)));
    const answer = confirm(call.respond, { alert_id: alert.id });
    await call.arrived;
    await user.send('DELETE', alert.path);
    call.release();
    expect(await answer).toMatchObject({ status: 'dearer' });
    expect(await confirm(selling(offer(74)), { alert_id: alert.id })).toMatchObject({ status: 'same' });
  });
});
