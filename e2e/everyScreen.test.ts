import type { Request } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import { openApp, startProduct, userOf } from './support/app';
import { fullyDownloaded, seriousAxeFindings } from './support/browse';
import { tourEveryScreen } from './support/tour';

const pathOf = (request: Request) => new URL(request.url()).pathname;
const eventsOf = (request: Request): Record<string, string>[] => request.postDataJSON().events;

describe('every screen', { timeout: 240_000 }, () => {
  it('calls only its own server, and counts its use with nothing that names the user', async () => {
    const server = await startProduct();
    const page = await openApp(server);
    const requests: Request[] = [];
    const sockets: string[] = [];
    page.context().on('request', (request) => requests.push(request));
    page.on('websocket', (socket) => sockets.push(socket.url()));
    requests.push(...(await page.requests()));
    await fullyDownloaded(page);
    const downloaded = requests.length;

    const screens: string[] = [];
    await tourEveryScreen(page, (screen) => screens.push(screen));

    expect(new Set(requests.map((request) => new URL(request.url()).origin))).toEqual(new Set([server.url]));
    expect(sockets).toEqual([]);
    // A call that the page's security policy stops makes no request, but shows here.
    const logged = (await page.consoleMessages()).map((message) => message.text());
    expect(logged.filter((line) => line.includes('Content Security Policy'))).toEqual([]);
    // No screen waits for its code, so each opens offline too.
    expect(
      requests
        .slice(downloaded)
        .map(pathOf)
        .filter((path) => path.endsWith('.js')),
    ).toEqual([]);

    const counts = () => requests.filter((request) => pathOf(request) === '/events');
    const counted = (field: string) =>
      new Set(
        counts()
          .flatMap(eventsOf)
          .flatMap((event) => event[field] ?? []),
      );
    await expect.poll(() => counted('screen')).toEqual(new Set(screens));
    expect(counted('name')).toEqual(
      new Set([
        'screen_view',
        'alert_saved',
        'copilot_confirmed',
        'purchase_made',
        'live_price_checked',
        'calendar_day_opened',
        'search_run',
      ]),
    );

    const user = await userOf(page, server);
    for (const request of counts()) {
      const headers = await request.allHeaders();
      expect(request.url()).toBe(`${server.url}/events`);
      expect([headers.authorization, headers.cookie, headers.referer].filter(Boolean)).toEqual([]);
      for (const secret of [user.token, user.id]) expect(JSON.stringify(headers)).not.toContain(secret);
      // Both fields were shown above to hold fixed names, and the body has no other.
      expect(request.postData()).toMatch(/^{"events":\[({"name":"\w+"(,"screen":"\w+")?},?)+]}$/);
    }
  });

  it('has nothing that axe finds serious', async () => {
    const page = await openApp(await startProduct(), { reducedMotion: 'reduce' });
    await tourEveryScreen(page, async (screen) =>
      expect.soft(await seriousAxeFindings(page), screen).toEqual([]),
    );
  });
});
