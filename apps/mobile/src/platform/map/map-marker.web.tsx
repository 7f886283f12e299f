import type { Marker } from 'maplibre-gl';
import { use, useEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarkerProps } from '../types';
import { AddMarkerContext } from './marker-context';

export function MapMarker({ point: { lat, lng }, children }: MapMarkerProps) {
  const addMarker = use(AddMarkerContext);
  const [element] = useState(() => document.createElement('div'));
  const marker = useRef<Marker>(undefined);

  useEffect(() => {
    marker.current = addMarker?.(element);
    return () => void marker.current?.remove();
  }, [addMarker, element]);

  useEffect(() => void marker.current?.setLngLat([lng, lat]), [addMarker, lat, lng]);

  return createPortal(children, element);
}
