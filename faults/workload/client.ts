import { createApiClient, type ApiClient, type TransportRequest } from '@shuttle/domain/api-client';
import { request } from 'undici';
import type { Random } from '../random';
import type { Records } from '../records';
import type { System } from '../system/start-system';
import { WAIT_TIMEOUT_MS, waitUntil } from '../wait-until';

export const DUPLICATE_REQUEST = 'request sent twice';
const DUPLICATE_PERCENT = 5;

export type Client = { token: string | null; call: ApiClient };

/** One phone. It repeats a request unchanged, on either server, until it has a definite response. */
export function createClient({ servers }: System, records: Records, random: Random): Client {
  /** Null if the outcome is unknown. */
  async function sendOnce({ method, path, headers, body }: TransportRequest) {
    const baseUrl = random.shuffleItems(servers).find((server) => server.url)?.url;
    if (!baseUrl) return null;
    try {
      const options = { method, headers, body, headersTimeout: WAIT_TIMEOUT_MS };
      const response = await request(baseUrl + path, options);
      const status = response.statusCode;
      const text = await response.body.text();
      if (status === 500) records.serverErrors.push(`${method} ${path} returned status 500.`);
      return status < 500 ? { status, text } : null;
    } catch {
      return null;
    }
  }

  /** If the copies get different responses, the success is the one that took effect. */
  async function sendTwice(message: TransportRequest) {
    const [first, second] = await Promise.all([sendOnce(message), sendOnce(message)]);
    if (!first || !second) return null;
    records.recordFault(DUPLICATE_REQUEST);
    return first.status <= second.status ? first : second;
  }

  function sendWithRetries(message: TransportRequest) {
    return waitUntil(`${message.method} ${message.path} has a response`, () => {
      const isDuplicated = message.method !== 'GET' && random.pickBoolean(DUPLICATE_PERCENT);
      return isDuplicated ? sendTwice(message) : sendOnce(message);
    });
  }

  const client: Client = {
    token: null,
    call: createApiClient(sendWithRetries, () => client.token),
  };
  return client;
}
