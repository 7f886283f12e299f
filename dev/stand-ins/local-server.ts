import { startServer } from '@shuttle/server/server';
import { readSettings } from '@shuttle/server/settings';
import { FakeProcessor } from './fake-processor';
import { LOCAL_ENVIRONMENT } from './local-environment';
import { startMailCatcher, type CaughtMail } from './mail-catcher';
import { redirectPushes } from './push-server';

type Options = Omit<Parameters<typeof startServer>[0], 'settings' | 'payments'> & {
  environment: Record<string, string | undefined>;
  onMail?: (mail: CaughtMail) => void;
};

/** The real server in this process, with the fake processor, a mail catcher and a push server. */
export async function startLocalServer({ environment, onMail, ...options }: Options) {
  const processor = new FakeProcessor();
  const mailCatcher = await startMailCatcher(onMail);
  const pushServer = await redirectPushes();
  const settings = readSettings({
    ...LOCAL_ENVIRONMENT,
    ...environment,
    SMTP_URL: mailCatcher.url,
  });
  const server = await startServer({ ...options, settings, payments: processor });

  async function stop() {
    await server.stop();
    await mailCatcher.stop();
  }

  return { ...server, settings, processor, mailCatcher, pushServer, stop };
}
export type LocalServer = Awaited<ReturnType<typeof startLocalServer>>;
