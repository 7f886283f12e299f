import { createApiClient, type ApiClient } from '@shuttle/domain/api-client';
import { requestCode, verifyCode } from '@shuttle/domain/contract/accounts';
import { request } from 'undici';
import type { MailCatcher } from '../stand-ins/mail-catcher';

type ClientOptions = { token?: string; ip?: string };

/** The typed API client over real HTTP. `ip` is sent as a proxy on loopback would send it. */
export function createHttpClient(baseUrl: string, { token, ip }: ClientOptions = {}): ApiClient {
  return createApiClient(
    async ({ method, path, headers, body }) => {
      const response = await request(baseUrl + path, {
        method,
        body,
        headers: { ...headers, 'x-forwarded-for': ip },
      });
      return { status: response.statusCode, text: await response.body.text() };
    },
    () => token ?? null,
  );
}

export async function signInByEmail(
  server: { url: string; mailCatcher: MailCatcher },
  email: string,
) {
  const callAnonymously = createHttpClient(server.url);
  await callAnonymously(requestCode, { body: { email } });
  const code = server.mailCatcher.getLatestCode(email);
  const { token, account } = await callAnonymously(verifyCode, { body: { email, code } });
  return { token, account, call: createHttpClient(server.url, { token }) };
}
