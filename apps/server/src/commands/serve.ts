import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { runSchedule } from '../checks/schedule';
import { messageOf, OperatorError } from '../errors';
import { bindToFareSource } from './bindToFareSource';
import { buildApp } from '../http/app';
import { hasWebApp } from '../http/webApp';
import type { Services } from '../services';

const REQUEST_GRACE_MS = 2000;

export async function serve(services: Services, webRoot: string): Promise<void> {
  const { HOST: host, PORT: port } = services.settings;
  const app = await buildApp(services, webRoot);
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    const cause = error.code === 'EADDRINUSE' ? 'the port is in use' : messageOf(error);
    throw new OperatorError(`Cannot listen on ${host}:${port} (HOST, PORT): ${cause}.`);
  });
  try {
    await bindToFareSource(services);
    const address = `http://${host.includes(':') ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
    console.log(
      `Flight Price Tracker is at ${address}${hasWebApp(webRoot) ? '' : ' (API only: the web app is not built)'}`,
    );
    if (services.standIn)
      console.log('Demo mode: all fares are samples. Set FARE_PROVIDER_URL for real ones.');
    services.inBackground(() => runSchedule(services));
    services.inBackground(() => services.outbox.keepSending());
    if (!services.stopping.aborted) await once(services.stopping, 'abort');
  } finally {
    // A browser keeps connections open that it has not used yet, and they would hold the close.
    setTimeout(() => app.server.closeAllConnections(), REQUEST_GRACE_MS).unref();
    await app.close();
  }
}
