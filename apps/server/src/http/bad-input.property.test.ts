import { randomUUID } from 'node:crypto';
import { buildRequestPath } from '@shuttle/domain/contract/endpoint';
import { errorBody } from '@shuttle/domain/contract/errors';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { createExampleCalls } from '@shuttle/dev/testing/example-calls';
import {
  arbitraryValue,
  EXTREME_VALUES,
  listFieldPaths,
  replaceField,
  stringifyExtremeJson,
} from '@shuttle/dev/testing/extreme-values';
import { getOperationName, sendRequest } from '@shuttle/dev/testing/raw-client';
import { startTestServer } from '@shuttle/dev/testing/test-server';
import { API_ROUTES } from '../app';
import { sql } from '../database/database';

const RANDOM_CASES_PER_FIELD = 6;

const OPERATION_NAMES = API_ROUTES.map(({ endpoint }) => endpoint)
  .filter(({ params, query, body }) => params || query || body)
  .map(getOperationName);

let server;
let examples;

beforeAll(async () => {
  server = await startTestServer();
  examples = await createExampleCalls(server);
  await server.db.query(sql`create table saved_session as table session`);
});

// A new minute restores the per-minute request allowance.
beforeEach(() => void vi.setSystemTime(Date.now() + 61_000));

afterAll(async () => {
  vi.useRealTimers();
  await server.stop();
});

/** Undoes what would refuse the next case before it reaches the handler's own work. */
function restoreAllowances() {
  return server.db.query(sql`
    with events as (delete from rate_limit_event),
      requests as (delete from route_request where id <> ${examples.routeRequest.id})
    insert into session table saved_session on conflict do nothing`);
}

/** A repeated id would get the first result back, without running the handler again. */
function renewIdempotencyIds(body) {
  const pattern = new RegExp(Object.values(examples.idempotencyIds).join('|'), 'g');
  return body.replace(pattern, () => randomUUID());
}

function sendWithField({ endpoint, token, input }, path, value) {
  // A URL holds only well-formed text.
  const urlText = Buffer.from(
    typeof value === 'string' ? value : stringifyExtremeJson(value),
  ).toString();
  const changedInput = replaceField(input, path, path[0] === 'body' ? value : urlText);
  return sendRequest(server, buildRequestPath(endpoint, changedInput), {
    method: endpoint.method,
    token,
    body: endpoint.body && renewIdempotencyIds(stringifyExtremeJson(changedInput.body)),
  });
}

/** A date range that is wrong as a whole is reported on its end. */
function getExpectedMessage([part, ...path]) {
  const field = path.join('.');
  if (field === 'start_date') return /^(start|end)_date: \w/;
  return field ? new RegExp(`^${field}[.\\w]*: \\w`) : new RegExp(`^(${part}|\\w+): \\w`);
}

test.for(OPERATION_NAMES)(
  '%s accepts any one changed field or refuses it by name',
  async (operationName) => {
    const call = examples.getCall(operationName);
    const paths = listFieldPaths(call.input).filter(
      (path) => path.length > 1 || path[0] === 'body',
    );
    const extremeCases = paths.flatMap((path) => EXTREME_VALUES.map((value) => [path, value]));

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...paths), arbitraryValue, async (path, value) => {
        const { status, text } = await sendWithField(call, path, value);
        if (status !== 400 || !text.includes('invalid_input')) await restoreAllowances();

        expect([200, 204, 400, 404, 409], server.logLines.slice(-2).join('')).toContain(status);
        const error = status >= 400 ? errorBody.parse(JSON.parse(text)) : null;
        if (error?.code === 'invalid_input')
          expect(error.message).toMatch(getExpectedMessage(path));
      }),
      {
        examples: extremeCases,
        numRuns: extremeCases.length + RANDOM_CASES_PER_FIELD * paths.length,
      },
    );
  },
);
