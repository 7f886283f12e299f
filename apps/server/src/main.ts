import closeWithGrace from 'close-with-grace';
import { runEntryPoint } from './cli/run-entry-point';
import { loadPaymentProvider } from './payments/load-provider';
import { startServer } from './server';
import { hasWebBuild, readSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 25_000;

await runEntryPoint(async () => {
  const settings = readSettings(process.env);
  const payments = await loadPaymentProvider(settings.PAYMENT_PROVIDER_MODULE);
  const { jobs, logger, stop } = await startServer({ settings, payments });
  jobs.startSweeps();
  if (!hasWebBuild(settings.WEB_DIRECTORY)) logger.warn('no web build found; serving only the API');

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.error({ err }, 'stopping after an uncaught error');
    else logger.info({ signal }, 'stopping');
    await stop();
  });
});
