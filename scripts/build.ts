import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildNativeBundles, buildWebApp, listFiles } from './build-app';
import { buildServer, SERVER_BUNDLE } from './build-server';
import { findStandIns } from './find-stand-ins';
import { MOBILE_DIRECTORY } from './prepare-public-directory';

const { values } = parseArgs({ options: { app: { type: 'string', default: MOBILE_DIRECTORY } } });
const appDirectory = path.resolve(values.app);

await buildServer();
console.log(`Server: ${SERVER_BUNDLE}`);
const webDirectory = await buildWebApp(appDirectory);
console.log(`Web app: ${webDirectory}`);
const nativeDirectory = await buildNativeBundles(appDirectory);
console.log(`iOS and Android bundles: ${nativeDirectory}`);

const files = [
  SERVER_BUNDLE,
  ...(await listFiles(webDirectory)),
  ...(await listFiles(nativeDirectory)),
];
const findings = await findStandIns(files);
if (findings.length > 0) {
  console.error(`The build contains development stand-ins:\n${findings.join('\n')}`);
  process.exit(1);
}
console.log(`No stand-in is in any of the ${files.length} built files.`);
