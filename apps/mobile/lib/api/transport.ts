import { create, type AxiosRequestConfig } from 'axios';
import { API_URL } from './address';
import { unreachable, toFailure } from './failure';

const NOT_MODIFIED = 304;

const http = create({
  baseURL: API_URL,
  timeout: 15_000,
  validateStatus: (status) => status < 300 || status === NOT_MODIFIED,
});

export interface Request extends AxiosRequestConfig {
  /** Keeps the reply, so that the server can answer "not modified" the next time. */
  isRepeated?: boolean;
}

const keptReplies = new Map<string | undefined, { etag: string; data: unknown }>();

/** One request with no token. It rejects only with an `ApiFailure`. */
export async function send<Reply>({ isRepeated, ...request }: Request): Promise<Reply> {
  const kept = isRepeated ? keptReplies.get(request.url) : undefined;
  try {
    const { data, status, headers } = await http.request<Reply>({
      ...request,
      headers: { ...request.headers, 'If-None-Match': kept?.etag },
    });
    if (status === NOT_MODIFIED && kept) return kept.data as Reply;
    // A Wi-Fi sign-in page answers everything with 200 and its own HTML.
    if (status !== 204 && typeof data !== 'object') throw unreachable();
    if (isRepeated && typeof headers.etag === 'string')
      keptReplies.set(request.url, { etag: headers.etag, data });
    return data;
  } catch (error) {
    throw toFailure(error);
  }
}
