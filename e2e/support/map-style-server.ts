import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export const MAP_ATTRIBUTION = '© Test map data';

const STYLE = {
  version: 8,
  sources: {
    roads: {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
      attribution: MAP_ATTRIBUTION,
    },
  },
  layers: [
    { id: 'land', type: 'background', paint: { 'background-color': '#E4E4DE' } },
    { id: 'roads', type: 'line', source: 'roads' },
  ],
};

export async function startMapStyleServer() {
  const server = createServer((_request, response) => {
    response.writeHead(200, {
      'content-type': 'application/json',
      'access-control-allow-origin': '*',
    });
    response.end(JSON.stringify(STYLE));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    styleUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/style.json`,
    stop: () => server.close(),
  };
}
