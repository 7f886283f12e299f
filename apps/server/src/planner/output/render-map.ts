import { getMetersPerDegreeLng, METERS_PER_DEGREE, type LatLng } from '@shuttle/domain/geo';

export type MapStop = LatLng & { pickupCount: number; dropoffCount: number };

type Pixel = { x: number; y: number };

const WIDTH = 560;
const HEIGHT = 420;
const PADDING = 64;
const MIN_METERS_PER_PIXEL = 2;
const MAX_SCALE_BAR_PIXELS = 140;
const MARKER_RADIUS = 10;
const LABEL_OFFSET = 20;
const LABEL_CHARACTER_WIDTH = 8;
const LABEL_DIRECTIONS = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
];

function getExtent(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, size: max - min };
}

/** Equirectangular projection, north up, fitted to the map. */
function projectStops(stops: LatLng[]): { pixels: Pixel[]; metersPerPixel: number } {
  const first = stops[0]!;
  const offsets = stops.map(({ lat, lng }) => ({
    // The modulo keeps a route across the antimeridian in one piece.
    x: (((lng - first.lng + 540) % 360) - 180) * getMetersPerDegreeLng(first.lat),
    y: (first.lat - lat) * METERS_PER_DEGREE,
  }));
  const xExtent = getExtent(offsets.map(({ x }) => x));
  const yExtent = getExtent(offsets.map(({ y }) => y));
  const metersPerPixel = Math.max(
    MIN_METERS_PER_PIXEL,
    xExtent.size / (WIDTH - 2 * PADDING),
    yExtent.size / (HEIGHT - 2 * PADDING),
  );
  const pixels = offsets.map(({ x, y }) => ({
    x: Math.round(WIDTH / 2 + (x - xExtent.center) / metersPerPixel),
    y: Math.round(HEIGHT / 2 + (y - yExtent.center) / metersPerPixel),
  }));
  return { pixels, metersPerPixel };
}

function renderScaleBar(metersPerPixel: number): string {
  const maxMeters = MAX_SCALE_BAR_PIXELS * metersPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters = [5 * magnitude, 2 * magnitude].find((length) => length <= maxMeters) ?? magnitude;
  const length = Math.round(meters / metersPerPixel);
  const label = meters >= 1000 ? `${meters / 1000} km` : `${meters} m`;
  return `<path class="scale" d="M16 ${HEIGHT - 22}v6h${length}v-6"/>
    <text class="legend" x="${length + 24}" y="${HEIGHT - 19}">${label}</text>`;
}

function renderMarker(stop: MapStop, index: number, { x, y }: Pixel): string {
  const size = 2 * MARKER_RADIUS;
  return `<g class="${stop.pickupCount > 0 ? 'pickup' : 'dropoff'}">
    <rect x="${x - MARKER_RADIUS}" y="${y - MARKER_RADIUS}" width="${size}" height="${size}"/>
    <text x="${x}" y="${y}">${index + 1}</text></g>`;
}

function formatRiderCounts({ pickupCount, dropoffCount }: MapStop): string {
  return [pickupCount && `+${pickupCount}`, dropoffCount && `−${dropoffCount}`]
    .filter(Boolean)
    .join(' ');
}

function getClearance(pixel: Pixel, obstacles: Pixel[]): number {
  return Math.min(...obstacles.map(({ x, y }) => Math.hypot(x - pixel.x, y - pixel.y)));
}

/** Points on the route line on both sides of a marker, at the distance of its label. */
function sampleAdjacentLegs(markers: Pixel[], index: number): Pixel[] {
  const { x, y } = markers[index]!;
  return markers
    .filter((_, otherIndex) => Math.abs(otherIndex - index) === 1)
    .map((adjacent) => Math.atan2(adjacent.y - y, adjacent.x - x))
    .map((angle) => ({
      x: x + LABEL_OFFSET * Math.cos(angle),
      y: y + LABEL_OFFSET * Math.sin(angle),
    }));
}

/** Puts each label on the side of its marker that is farthest from markers, labels and the line. */
function renderCountLabels(stops: MapStop[], markers: Pixel[]): string[] {
  const occupied = [...markers];
  return stops.map((stop, index) => {
    const marker = markers[index]!;
    const label = formatRiderCounts(stop);
    const xOffset = MARKER_RADIUS + ((label.length + 1) * LABEL_CHARACTER_WIDTH) / 2;
    const obstacles = [...occupied.toSpliced(index, 1), ...sampleAdjacentLegs(markers, index)];
    const position = LABEL_DIRECTIONS.map(({ x, y }) => ({
      x: marker.x + x * xOffset,
      y: marker.y + y * LABEL_OFFSET,
    })).sort((a, b) => getClearance(b, obstacles) - getClearance(a, obstacles))[0]!;
    occupied.push(position);
    return `<text class="count" x="${position.x}" y="${position.y}">${label}</text>`;
  });
}

export function renderMap(stops: MapStop[]): string {
  const { pixels, metersPerPixel } = projectStops(stops);
  return `<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img"
    aria-label="Map of the ${stops.length} stops in the table">
    <polyline points="${pixels.map(({ x, y }) => `${x},${y}`).join(' ')}"/>
    ${stops.map((stop, index) => renderMarker(stop, index, pixels[index]!)).join('')}
    ${renderCountLabels(stops, pixels).join('')}
    ${renderScaleBar(metersPerPixel)}
    <text class="legend" x="16" y="22">↑ N</text>
  </svg>`;
}
