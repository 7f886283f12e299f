import type { Marker } from 'maplibre-gl';
import { createContext } from 'react';

/** Lets a web marker attach itself without importing maplibre-gl, which loads on demand. */
export const AddMarkerContext = createContext<((element: HTMLElement) => Marker) | null>(null);
