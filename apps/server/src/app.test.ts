import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { expect, onTestFinished, test } from 'vitest';
import { getOperationName } from '@shuttle/dev/testing/raw-client';
import { startTestServer } from '@shuttle/dev/testing/test-server';
import { API_ROUTES } from './app';

test('implements every endpoint of the contract', () => {
  const modules = import.meta.glob(
    ['../../../packages/domain/src/contract/*.ts', '!**/*.test.ts'],
    { eager: true },
  );
  const declaredEndpoints = Object.values(modules)
    .flatMap((module) => Object.values(module))
    .filter((value) => value.method && value.path);

  expect(declaredEndpoints).not.toEqual([]);
  expect(API_ROUTES.map(({ endpoint }) => getOperationName(endpoint))).toEqual(
    expect.arrayContaining(declaredEndpoints.map(getOperationName)),
  );
});

test('has only the operational routes outside the contract', async () => {
  const urls = new Set();
  const recordRoutes = ({ fastify }) => fastify.addHook('onRoute', ({ url }) => void urls.add(url));
  subscribe('fastify.initialization', recordRoutes);
  onTestFinished(() => void unsubscribe('fastify.initialization', recordRoutes));

  await (await startTestServer()).stop();

  const staticFilesUrl = '/*';
  for (const url of [staticFilesUrl, ...API_ROUTES.map(({ endpoint }) => endpoint.path)])
    urls.delete(url);
  expect(urls).toEqual(new Set(['/healthz', '/readyz', '/metrics', '/openapi.json', '/live']));
});
