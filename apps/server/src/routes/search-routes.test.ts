import { getConfig } from '@shuttle/domain/contract/config';
import { listPlaces, searchRoutes } from '@shuttle/domain/contract/routes';
import { getMetersPerDegreeLng } from '@shuttle/domain/geo';
import { expect } from 'vitest';
import { getPointAtKm } from '@shuttle/dev/testing/rides';
import { createRoute, STOPS } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';

function searchBetween(rider, origin, destination) {
  const query = {
    origin_lat: origin.lat,
    origin_lng: origin.lng,
    dest_lat: destination.lat,
    dest_lng: destination.lng,
  };
  return rider.call(searchRoutes, { query });
}

function moveEast({ lat, lng }, meters) {
  return { lat, lng: lng + meters / getMetersPerDegreeLng(lat) };
}

test('offers the stops, pickup times and price', async ({ rider, route }) => {
  expect(await searchBetween(rider, STOPS[1], STOPS[3])).toMatchObject([
    {
      route_id: route.id,
      pickup_name: 'Praça São João',
      dropoff_name: 'Tech Park',
      price_cents: 223,
      departures: [{ pickup_time: '08:06' }],
    },
  ]);
});

test('finds nothing against the direction of the route', async ({ rider, route }) => {
  expect(await searchBetween(rider, route.stops[3], route.stops[1])).toEqual([]);
});

test.for([0, 99])(
  'applies the 800 m limit %i degrees further north',
  async (latitudeShift, { server, rider }) => {
    const stops = STOPS.map((stop) => ({ ...stop, lat: stop.lat + latitudeShift }));
    await createRoute(server, { stops });

    expect(
      await searchBetween(rider, moveEast(stops[0], 795), moveEast(stops[3], 795)),
    ).toHaveLength(1);
    expect(await searchBetween(rider, moveEast(stops[0], 805), stops[3])).toEqual([]);
    expect(await searchBetween(rider, stops[0], moveEast(stops[3], 805))).toEqual([]);
  },
);

test('chooses the valid pair with the least walking', async ({ server, rider }) => {
  const stops = [0, 0.4, 5, 5.4].map((km, index) => ({
    name: `Km ${km}`,
    ...getPointAtKm(km),
    km_from_start: km,
    offset_min: index,
  }));
  await createRoute(server, { stops });
  await server.runAsOperator(`update stop set dropoff_allowed = false where name = 'Km 5'`);

  const journeys = await searchBetween(rider, getPointAtKm(0.3), getPointAtKm(5));

  expect(journeys).toMatchObject([{ pickup_name: 'Km 0.4', dropoff_name: 'Km 5.4' }]);
});

test('hides an inactive route from search and autocomplete', async ({ server, rider, route }) => {
  await server.runAsOperator('update route set active = false where id = $1', [route.id]);

  expect(await searchBetween(rider, STOPS[1], STOPS[3])).toEqual([]);
  expect((await rider.call(listPlaces)).places).toEqual([]);
});

test('publishes a new places version with an added address', async ({ server, rider }) => {
  const before = await rider.call(listPlaces);

  await server.runAsOperator(
    `insert into place (address, lat, lng) values ('Rua Nova, 10', -30.1, -51.2)`,
  );

  expect((await server.call(getConfig)).places_version).not.toBe(before.version);
  expect((await rider.call(listPlaces)).places).toMatchObject([{ address: 'Rua Nova, 10' }]);
});
