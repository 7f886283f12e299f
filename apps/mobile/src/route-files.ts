/** The screens under app/. Metro resolves this, so any workspace can be the entry point. */
export const routeFiles = require.context('./app');
