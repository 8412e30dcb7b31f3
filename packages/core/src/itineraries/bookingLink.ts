export const SAMPLE_SELLER_PATH = '/sample-seller';

const MAX_LINK_LENGTH = 8192;
// Parsers disagree about backslashes and control characters, so none may come near the host.
const PLAIN_HTTPS_START = /^https:\/\/[^\s/\\?#@]+(?:[/?#]|$)/i;

/** The link as a browser will read it, if it is `https` with no user name in it. */
export function safeSellerLink(link: unknown): string | null {
  if (typeof link !== 'string' || link.length > MAX_LINK_LENGTH) return null;
  if (!PLAIN_HTTPS_START.test(link.trim())) return null;
  try {
    return new URL(link).href;
  } catch {
    return null;
  }
}

const SAMPLE_LINK = new RegExp(`^${SAMPLE_SELLER_PATH}/[\\w-]+$`);

/** The address that Book may open, and the site to name on it. */
export function resolveBookingLink(
  link: string | null,
  apiUrl: string,
): { url: string; site: string } | null {
  if (link !== null && SAMPLE_LINK.test(link)) return { url: apiUrl + link, site: 'the sample seller' };
  const url = safeSellerLink(link);
  return url === null ? null : { url, site: new URL(url).hostname.replace(/^www\./, '') };
}
