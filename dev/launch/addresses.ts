import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { InputError } from '@shuttle/server/cli/input-error';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

/** Where `npm run dev` listens. `lanHosts` is empty unless HOST opens it to the network. */
export type Addresses = { host: string; lanHosts: string[]; apiPort: number; appPort: number };

function readPort(name: string, defaultPort: number): number {
  const port = Number(process.env[name] || defaultPort);
  if (Number.isInteger(port) && port >= 1 && port <= 65_535) return port;
  throw new InputError(`${name} is invalid: expected a port from 1 to 65535.`);
}

function listLanHosts(host: string): string[] {
  if (LOOPBACK_HOSTS.includes(host)) return [];
  if (host !== '0.0.0.0' && host !== '::') return [host];
  return Object.values(networkInterfaces())
    .flatMap((interfaceAddresses) => interfaceAddresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

export function readAddresses(): Addresses {
  const host = process.env.HOST || '127.0.0.1';
  const apiPort = readPort('PORT', 3000);
  const appPort = readPort('APP_PORT', 8081);
  if (apiPort === appPort) {
    throw new InputError(`PORT and APP_PORT are both ${apiPort}. Set one of them to another port.`);
  }
  return { host, lanHosts: listLanHosts(host), apiPort, appPort };
}

export function listAppOrigins({ lanHosts, appPort }: Addresses): string[] {
  return [...LOOPBACK_HOSTS, ...lanHosts].map((host) => `http://${host}:${appPort}`);
}

async function requireFreePort(host: string, port: number, variableName: string): Promise<void> {
  const probe = createServer();
  try {
    await once(probe.listen(port, host), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new InputError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or set ${variableName}.`
        : `Cannot listen on ${host}:${port} (${code}). Check HOST and ${variableName}.`,
    );
  }
  probe.close();
}

/** Fails before anything starts. Expo would otherwise offer another port, which CORS would refuse. */
export async function requireFreePorts({ host, apiPort, appPort }: Addresses): Promise<void> {
  for (const probedHost of new Set([...LOOPBACK_HOSTS, host])) {
    await requireFreePort(probedHost, apiPort, 'PORT');
    await requireFreePort(probedHost, appPort, 'APP_PORT');
  }
}
