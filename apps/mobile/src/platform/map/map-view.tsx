import { Camera, GeoJSONSource, Layer, Map as NativeMap } from '@maplibre/maplibre-react-native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../ui/theme';
import type { MapViewProps } from '../types';
import {
  buildBlankStyle,
  buildDimmingLayer,
  buildRouteFeatures,
  FRAME_PADDING,
  getBounds,
  ROUTE_LAYERS,
  ROUTE_SOURCE_ID,
} from './map-style';

export default function MapView({
  styleUrl,
  framedPoints,
  line,
  stops,
  isInteractive = false,
  onCenterChange,
  children,
}: MapViewProps) {
  const { pressed, mapDimming } = usePalette();
  const [hasStyleFailed, setHasStyleFailed] = useState(false);
  const features = useMemo(() => buildRouteFeatures(line, stops), [line, stops]);
  const bounds = useMemo(() => getBounds(framedPoints), [framedPoints]);

  return (
    <NativeMap
      style={StyleSheet.absoluteFill}
      mapStyle={styleUrl && !hasStyleFailed ? styleUrl : buildBlankStyle(pressed)}
      onDidFailLoadingMap={() => setHasStyleFailed(true)}
      onRegionDidChange={({ nativeEvent: { center } }) =>
        onCenterChange?.({ lng: center[0], lat: center[1] })
      }
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      logo={false}
      attribution
    >
      <Camera bounds={bounds} padding={FRAME_PADDING} duration={0} />
      <Layer {...buildDimmingLayer(mapDimming)} />
      <GeoJSONSource id={ROUTE_SOURCE_ID} data={features}>
        {ROUTE_LAYERS.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      {children}
    </NativeMap>
  );
}
