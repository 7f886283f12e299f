import type { LatLng } from '@shuttle/domain/geo';
import type { FeatureCollection } from 'geojson';
import type { CircleLayerSpecification, LineLayerSpecification } from 'maplibre-gl';
import { AMBER, CHARCOAL } from '../../ui/theme';

export const ROUTE_SOURCE_ID = 'shuttle-route';
export const FRAME_PADDING = { top: 36, right: 36, bottom: 44, left: 36 };
const MIN_FRAME_DEGREES = 0.004;

export function toLngLat({ lat, lng }: LatLng): [number, number] {
  return [lng, lat];
}

/** West, south, east and north. The whole world if there are no points. */
export function getBounds(points: LatLng[]): [number, number, number, number] {
  if (points.length === 0) return [-150, -55, 150, 65];

  function getRange(axis: keyof LatLng): [number, number] {
    const min = points.reduce((lowest, point) => Math.min(lowest, point[axis]), Infinity);
    const max = points.reduce((highest, point) => Math.max(highest, point[axis]), -Infinity);
    const margin = Math.max(0, MIN_FRAME_DEGREES - (max - min)) / 2;
    return [min - margin, max + margin];
  }

  const [west, east] = getRange('lng');
  const [south, north] = getRange('lat');
  return [west, south, east, north];
}

export function buildRouteFeatures(line: LatLng[] = [], stops: LatLng[] = []): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: [
      {
        type: 'Feature',
        properties: {},
        geometry: {
          type: 'MultiLineString',
          coordinates: line.length > 1 ? [line.map(toLngLat)] : [],
        },
      },
      {
        type: 'Feature',
        properties: { is_stop: true },
        geometry: { type: 'MultiPoint', coordinates: stops.map(toLngLat) },
      },
    ],
  };
}

function buildLineLayer(id: string, color: string, width: number) {
  return {
    id,
    type: 'line',
    source: ROUTE_SOURCE_ID,
    filter: ['!', ['has', 'is_stop']],
    layout: { 'line-join': 'round', 'line-cap': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  } satisfies LineLayerSpecification;
}

export const ROUTE_LAYERS = [
  buildLineLayer('shuttle-line-casing', CHARCOAL, 8),
  buildLineLayer('shuttle-line', AMBER, 4),
  {
    id: 'shuttle-stops',
    type: 'circle',
    source: ROUTE_SOURCE_ID,
    filter: ['has', 'is_stop'],
    paint: {
      'circle-radius': 3.5,
      'circle-color': '#FFFFFF',
      'circle-stroke-width': 2,
      'circle-stroke-color': CHARCOAL,
    },
  } satisfies CircleLayerSpecification,
];

/** Darkens the base map in the dark colour scheme. */
export function buildDimmingLayer(opacity: number) {
  const paint = { 'background-color': CHARCOAL, 'background-opacity': opacity };
  return { id: 'shuttle-dimming', type: 'background' as const, paint };
}

/** Needs no network, so the line and markers draw when the tiles cannot be loaded. */
export function buildBlankStyle(color: string) {
  return {
    version: 8 as const,
    sources: {},
    layers: [{ id: 'blank', type: 'background' as const, paint: { 'background-color': color } }],
  };
}
