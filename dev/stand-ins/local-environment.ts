/** Settings for a server that only this machine's stand-ins talk to. */
export const LOCAL_ENVIRONMENT = {
  SESSION_SECRET: 'local-development-secret-0123456789',
  MAIL_FROM: 'Shuttle <shuttle@example.com>',
  PAYMENT_PROVIDER_MODULE: 'dev/stand-ins/payment-module.ts',
  TIME_ZONE: 'America/Sao_Paulo',
  CURRENCY: 'BRL',
};
