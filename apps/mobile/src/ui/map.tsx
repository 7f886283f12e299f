import type { LatLng } from '@shuttle/domain/geo';
import { lazy, Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useConfigQuery } from '../api/queries';
import { MapMarker } from '../platform/map/map-marker';
import type { MapViewProps } from '../platform/types';
import { Column } from './layout';
import { Detail, Text } from './text';
import { BOARD, CHARCOAL, usePalette } from './theme';

const MapView = lazy(() => import('../platform/map/map-view'));

type Props = Omit<MapViewProps, 'styleUrl'> & {
  style: ViewStyle;
  /** Shown if the device cannot draw a map at all. */
  unavailableText: string;
  overlay?: ReactNode;
};

export function MapPanel({ style, unavailableText, overlay, ...props }: Props) {
  const styleUrl = useConfigQuery().data?.map_style_url;
  const { pressed } = usePalette();
  const fallback = (
    <Column padded>
      <Detail>{unavailableText}</Detail>
    </Column>
  );
  return (
    <ErrorBoundary fallback={fallback}>
      <View style={[style, { backgroundColor: pressed }]}>
        <Suspense>
          <MapView styleUrl={styleUrl} {...props} />
        </Suspense>
        {overlay}
      </View>
    </ErrorBoundary>
  );
}

export function LabelMarker({ point, label }: { point: LatLng; label: string }) {
  return (
    <MapMarker point={point}>
      <View style={styles.marker}>
        <Text variant="label" maxFontSizeMultiplier={1.2} style={styles.markerLabel}>
          {label}
        </Text>
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  // The padding lifts the label above the stop on which the marker is centred.
  marker: { paddingBottom: 38 },
  markerLabel: {
    paddingHorizontal: 6,
    paddingVertical: 3,
    color: BOARD.text,
    backgroundColor: CHARCOAL,
  },
});
