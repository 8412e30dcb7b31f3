import { create, type AxiosRequestConfig } from 'axios';
import { API_URL } from './address';
import { unreachable, toFailure } from './failure';

const http = create({ baseURL: API_URL, timeout: 15_000 });

/** One request with no token. It rejects only with an `ApiFailure`. */
export async function send<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  try {
    const { data, status } = await http.request<Reply>(request);
    // A Wi-Fi sign-in page answers everything with 200 and its own HTML.
    if (status !== 204 && typeof data !== 'object') throw unreachable();
    return data;
  } catch (error) {
    throw toFailure(error);
  }
}
