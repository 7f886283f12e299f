import { createApiClient, type Transport } from '@shuttle/domain/api-client';
import { SERVER_TIME_HEADER } from '@shuttle/domain/contract/endpoint';
import { ApiError } from '@shuttle/domain/contract/errors';
import { readToken } from '../platform/token-store';
import { useConnectivity } from './connectivity';
import { recordServerTime } from './server-clock';
import { endSession } from './session';

const READ_TIMEOUT_MS = 10_000;
// A write may wait 20 seconds for the payment processor.
const WRITE_TIMEOUT_MS = 25_000;

let apiUrl = '';

export function setApiUrl(url: string): void {
  apiUrl = url.replace(/\/$/, '');
}

export function getApiUrl(): string {
  return apiUrl;
}

const sendRequest: Transport = async ({ path, ...request }) => {
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(),
    request.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
  );
  try {
    const response = await fetch(apiUrl + path, { ...request, signal: controller.signal });
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    // Without the header, the answer is a proxy's or a captive portal's.
    if (!serverTime)
      throw new Error(`The response to ${path} has no ${SERVER_TIME_HEADER} header.`);
    recordServerTime(Number(serverTime));

    const text = await response.text();
    useConnectivity.setState({ isServerReachable: true });
    return { status: response.status, text };
  } catch {
    useConnectivity.setState({ isServerReachable: false });
    throw new ApiError(0, 'offline', 'No connection. Check your signal and try again.');
  } finally {
    clearTimeout(timer);
  }
};

export const callApi = createApiClient(async (request) => {
  const response = await sendRequest(request);
  // A refusal of an earlier account's token must not end the current session.
  if (response.status === 401) {
    const token = readToken();
    if (token === null || request.headers.authorization?.endsWith(token)) endSession();
  }
  return response;
}, readToken);
