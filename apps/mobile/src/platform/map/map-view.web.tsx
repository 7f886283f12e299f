import { Map as WebMap, Marker, setWorkerUrl, type StyleSpecification } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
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
import { AddMarkerContext } from './marker-context';

setWorkerUrl('/vendor/maplibre-gl-worker.mjs');

export default function MapView({
  styleUrl,
  framedPoints,
  line,
  stops,
  isInteractive = false,
  onCenterChange,
  children,
}: MapViewProps) {
  const { pressed: blankColor, mapDimming } = usePalette();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<WebMap | null>(null);
  const reportCenter = useEffectEvent((movedMap: WebMap) => {
    const { lat, lng } = movedMap.getCenter().wrap();
    onCenterChange?.({ lat, lng });
  });

  useEffect(() => {
    if (!container.current) return undefined;
    const newMap = new WebMap({
      container: container.current,
      interactive: isInteractive,
      dragRotate: false,
      touchPitch: false,
      attributionControl: { compact: false },
    });
    // Missing tiles leave the blank style in view. Without a listener each would log an error.
    newMap.on('error', () => {});
    newMap.on('move', () => reportCenter(newMap));
    setMap(newMap);
    return () => newMap.remove();
  }, [isInteractive]);

  useEffect(() => {
    if (!map) return undefined;
    const addRoute = (style: StyleSpecification): StyleSpecification => ({
      ...style,
      sources: {
        ...style.sources,
        [ROUTE_SOURCE_ID]: { type: 'geojson', data: buildRouteFeatures(line, stops) },
      },
      layers: [...style.layers, buildDimmingLayer(mapDimming), ...ROUTE_LAYERS],
    });
    // The blank style draws the route at once, and stays if the real one cannot be fetched.
    const loadRealStyle = () =>
      styleUrl && map.setStyle(styleUrl, { transformStyle: (_previous, next) => addRoute(next) });
    map.once('style.load', loadRealStyle);
    map.setStyle(addRoute(buildBlankStyle(blankColor)), { diff: false });
    return () => void map.off('style.load', loadRealStyle);
  }, [map, styleUrl, line, stops, blankColor, mapDimming]);

  useEffect(() => {
    map?.fitBounds(getBounds(framedPoints), { padding: FRAME_PADDING, duration: 0 });
  }, [map, framedPoints]);

  const addMarker = useMemo(
    () =>
      map &&
      ((element: HTMLElement) => new Marker({ element }).setLngLat(map.getCenter()).addTo(map)),
    [map],
  );

  return (
    <div ref={container} style={{ position: 'absolute', inset: 0 }}>
      <AddMarkerContext value={addMarker}>{children}</AddMarkerContext>
    </div>
  );
}
