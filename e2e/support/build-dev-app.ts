import { buildWebApp } from '../../scripts/build-app';
import { DEV_APP_DIRECTORY } from '../../scripts/prepare-public-directory';

/** The browser tests run a production export of the dev entry, which adds only the fake wallet. */
export default async function buildDevApp(): Promise<void> {
  if (!process.env.REUSE_WEB_BUILD) await buildWebApp(DEV_APP_DIRECTORY);
}
