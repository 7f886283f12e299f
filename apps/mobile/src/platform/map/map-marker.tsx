import { Marker } from '@maplibre/maplibre-react-native';
import type { MapMarkerProps } from '../types';
import { toLngLat } from './map-style';

export function MapMarker({ point, children }: MapMarkerProps) {
  return <Marker lngLat={toLngLat(point)}>{children}</Marker>;
}
