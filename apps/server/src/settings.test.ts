import { expect, test } from 'vitest';
import { LOCAL_ENVIRONMENT } from '@shuttle/dev/stand-ins/local-environment';
import { readSettings } from './settings';

const ENVIRONMENT = {
  ...LOCAL_ENVIRONMENT,
  DATABASE_URL: 'postgres://shuttle:password@db.example.com/shuttle',
  SMTP_URL: 'smtp://user:password@mail.example.com',
};

test.for([
  ['DATABASE_URL', 'mysql://shuttle:hunter2@db.example.com/shuttle'],
  ['SESSION_SECRET', 'hunter2'],
  ['SESSION_SECRET', 'changeme'.repeat(8)],
  ['METRICS_TOKEN', 'hunter2'],
  ['METRICS_TOKEN', ENVIRONMENT.SESSION_SECRET],
  ['SMTP_URL', 'smtp:mail.example.com'],
  ['SMTP_URL', 'smtp://user:100%@mail.example.com'],
  ['MAIL_FROM', 'Shuttle'],
  ['TIME_ZONE', 'Brazil/Rio'],
  ['CURRENCY', 'R$'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', '0.0.0.0/0, ::/0'],
  ['TRUSTED_PROXIES', '1'],
  ['MAP_STYLE_URL', 'file:///style.json'],
  ['WEB_DIRECTORY', 'apps/absent/dist/web'],
  ['WEB_SCRIPT_ORIGINS', `'unsafe-inline'`],
  ['CORS_ORIGINS', '*'],
  ['DATABASE_POOL_SIZE', '1'],
  ['LOG_LEVEL', 'verbose'],
])('refuses %s=%s by its name and not its value', ([name, value]) => {
  const read = () => readSettings({ ...ENVIRONMENT, [name]: value });

  expect(read).toThrow(new RegExp(`^${name} is invalid: .+$`));
  expect(read).not.toThrow(value);
});

test('treats a blank value as missing', () => {
  expect(() => readSettings({ ...ENVIRONMENT, SESSION_SECRET: ' ' })).toThrow(
    'SESSION_SECRET is missing',
  );
});

test('listens on loopback and trusts only loopback by default', () => {
  expect(readSettings(ENVIRONMENT)).toMatchObject({
    HOST: '127.0.0.1',
    TRUSTED_PROXIES: ['127.0.0.1', '::1'],
    CORS_ORIGINS: [],
  });
});

test('reduces a URL to the origin that browsers send', () => {
  const { CORS_ORIGINS } = readSettings({
    ...ENVIRONMENT,
    CORS_ORIGINS: 'https://App.example.com/, http://localhost:8081',
  });

  expect(CORS_ORIGINS).toEqual(['https://app.example.com', 'http://localhost:8081']);
});
