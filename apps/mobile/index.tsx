import { registerApp } from './src/register-app';

// A deployment's own entry passes its payment provider here. See docs/payments.md.
registerApp({});
