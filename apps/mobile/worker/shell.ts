/** The shell is the app's own files, kept so that it opens offline. The API's answers are never kept here. */

export interface Shell {
  /** Changes with any file, and with it the worker's text, which is how a browser learns of an update. */
  version: string;
  /** Relative to the worker. */
  files: string[];
}

const CACHE_PREFIX = 'fpt-shell-';
const PAGE = 'index.html';
const SLOW_NETWORK_MS = 2500;

const cacheOf = ({ version }: Shell) => CACHE_PREFIX + version;

/** All or nothing: if a file fails, the earlier worker and its shell stay until the next visit. */
export async function storeShell(shell: Shell): Promise<void> {
  await (await caches.open(cacheOf(shell))).addAll(shell.files);
}

/** Keeps the shell before this one too, since a page left open may yet load a part of it. */
export async function removeOldShells(shell: Shell): Promise<void> {
  const older = (await caches.keys()).filter(
    (name) => name.startsWith(CACHE_PREFIX) && name !== cacheOf(shell),
  );
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
}

/** The server's page, so that an update shows at once. The kept one when the server is away, failing or slow. */
async function page(shell: Shell, request: Request): Promise<Response> {
  const fresh = fetch(request);
  const tooSlow = new Promise<undefined>((resolve) => setTimeout(resolve, SLOW_NETWORK_MS));
  const reply = await Promise.race([fresh.catch(() => undefined), tooSlow]);
  if (reply && reply.status < 500) return reply;
  return (await caches.match(PAGE, { cacheName: cacheOf(shell), ignoreVary: true })) ?? fresh;
}

export async function fromShell(shell: Shell, request: Request): Promise<Response> {
  if (request.mode === 'navigate') return page(shell, request);
  return (
    (await caches.match(request, { cacheName: cacheOf(shell), ignoreVary: true })) ??
    (await caches.match(request, { ignoreVary: true })) ??
    fetch(request)
  );
}
