const JOIN_PATH = '/app/join';

/** The key is in the fragment, which a browser never sends, so no server or proxy logs it. */
export const keyLink = (serverUrl: string, key: string): string => `${serverUrl}${JOIN_PATH}#${key}`;

/** The key in a link or on its own, whatever a message or a mail has put around it. Null if there is none. */
export function readKey(pasted: string): string | null {
  const unwrapped = pasted.replace(/%23/g, '#');
  return (/\/join\/?#([\w-]{20,})/.exec(unwrapped) ?? /^\s*#?([\w-]{20,})\s*$/.exec(unwrapped))?.[1] ?? null;
}
