/** `npm run phone`: the server and Metro, open to the local network. Arguments go to `expo start`. */
import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';
import { fromApp, spawnExpo } from './expo';
import { SERVER_BUNDLE } from './paths';
import { drawQrCode } from './qrCode';

const OUTPUT: StdioOptions = ['ignore', 'pipe', 'inherit'];
const children: ChildProcess[] = [];
let isStopping = false;

function stopAll() {
  isStopping = true;
  for (const child of children) child.kill();
}

/** Passes a child's output on, and gives the port in the line that says it is ready. When one ends, both do. */
function supervise(child: ChildProcess, readyLine: RegExp): Promise<string> {
  children.push(child);
  return new Promise((resolve) => {
    createInterface(child.stdout!).on('line', (line) => {
      const port = readyLine.exec(line)?.[1];
      if (port) resolve(port);
      else console.log(line);
    });
    child.on('close', () => {
      if (!isStopping) process.exitCode = 1;
      stopAll();
    });
  });
}

/** A home network's range comes first, since VPNs and containers tend to use the others. */
function localAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces())
    .flatMap((list) => list ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return ['192.168.', '10.', ''].flatMap((range) =>
    addresses.filter((address) => address.startsWith(range)),
  )[0];
}

async function start(host: string) {
  const server = spawn(process.execPath, [SERVER_BUNDLE, 'serve'], {
    env: { ...process.env, HOST: '0.0.0.0' },
    stdio: OUTPUT,
  });
  const port = await supervise(server, /is at http:\/\/\S+:(\d+)/);
  const metroSettings = {
    EXPO_PUBLIC_API_PORT: port,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    // Otherwise Expo downloads a desktop debugger and announces itself to the network.
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  const metro = spawnExpo(['start', '--go', ...process.argv.slice(2)], metroSettings, OUTPUT);
  const appAddress = `exp://${host}:${await supervise(metro, /Waiting on .*:(\d+)/)}`;
  const sdk = parseInt((fromApp('expo/package.json') as { version: string }).version);

  console.log(`
${drawQrCode(appAddress)}

With the phone on the same network as this computer:
  In Expo Go for SDK ${sdk}: scan the code, or enter ${appAddress}
    Android needs no account. To keep Expo off the internet: npm run phone -- --offline
    An iPhone needs Expo Go and \`npx expo login\` signed in to the same Expo account, and no --offline.
  In the phone's browser, with no account and no notifications: http://${host}:${port}
If ${host} is not this computer's address there, set REACT_NATIVE_PACKAGER_HOSTNAME.
Anyone on that network can use the server. Ctrl-C stops it and Metro.`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopAll);

const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || localAddress();
if (host) void start(host);
else {
  console.error('This computer is on no network. Join the one that the phone is on, and run this again.');
  process.exitCode = 1;
}
