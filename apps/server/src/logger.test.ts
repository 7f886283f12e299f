import { expect, test } from 'vitest';
import { createLogger } from './logger';

function captureLog(...logArguments) {
  let output = '';
  createLogger('info', { write: (line) => (output += line) }).error(...logArguments);
  return output;
}

test.for([
  'ana@example.com',
  'ExponentPushToken[abc]',
  'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln',
])('redacts %s in an error', (secret) => {
  const entry = JSON.parse(captureLog(new Error(`Rejected ${secret}`)));

  expect(entry).toMatchObject({
    msg: 'Rejected [redacted]',
    err: { stack: expect.stringMatching(/^Error: Rejected \[redacted\]\n/) },
  });
});

test("omits an error's other properties", () => {
  const err = Object.assign(new Error('Check violated'), {
    code: '23514',
    detail: 'Failing row contains (Ana Souza)',
  });

  expect(JSON.parse(captureLog({ err }, 'failed')).err).toEqual({
    type: 'Error',
    code: '23514',
    stack: expect.any(String),
  });
});

test('logs only the type of a thrown value that is not an error', () => {
  expect(JSON.parse(captureLog({ err: 'tok_secret' }, 'failed')).err).toEqual({ type: 'string' });
});
