import { fileURLToPath } from 'node:url';

/** The server workspace. Both src/paths.ts and the bundled dist/main.js are one level below it. */
export const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
