import type { VanPosition } from '@shuttle/domain/contract/tracking';
import { getPointAtMeters, type RouteLine } from '@shuttle/domain/tracking/route-line';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { MapMarker } from '../../platform/map/map-marker';
import { Icon } from '../../ui/icon';
import { AMBER, CHARCOAL } from '../../ui/theme';
import { useTrackingQuery } from './use-tracking';

const GLIDE_DURATION_MS = 4000;
const FRAME_INTERVAL_MS = 40;

type MarkerPosition = Pick<VanPosition, 'lat' | 'lng' | 'route_meters'>;

/** Follows the road between two positions on the route, and a straight line otherwise. */
function interpolatePosition(
  line: RouteLine,
  from: MarkerPosition,
  to: MarkerPosition,
  fraction: number,
): MarkerPosition {
  const interpolate = (start: number, end: number) => start + (end - start) * fraction;
  const followsRoad =
    from.route_meters !== null && to.route_meters !== null && !line.isStraightLeg.includes(true);
  if (!followsRoad) {
    return {
      lat: interpolate(from.lat, to.lat),
      lng: interpolate(from.lng, to.lng),
      route_meters: fraction < 1 ? null : to.route_meters,
    };
  }
  const meters = interpolate(from.route_meters ?? 0, to.route_meters ?? 0);
  return { ...getPointAtMeters(line, meters), route_meters: meters };
}

function GlidingMarker({ line, target }: { line: RouteLine; target: MarkerPosition }) {
  const [shown, setShown] = useState(target);
  const getShown = useEffectEvent(() => shown);

  useEffect(() => {
    const from = getShown();
    const startMs = Date.now();
    let isMotionReduced = false;
    void AccessibilityInfo.isReduceMotionEnabled().then(
      (isEnabled) => (isMotionReduced = isEnabled),
    );

    const timer = setInterval(() => {
      const fraction = isMotionReduced
        ? 1
        : Math.min(1, (Date.now() - startMs) / GLIDE_DURATION_MS);
      setShown(interpolatePosition(line, from, target, fraction));
      if (fraction === 1) clearInterval(timer);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [line, target]);

  return (
    <MapMarker point={shown}>
      <View accessible role="img" aria-label="Your van" style={styles.van}>
        <Icon name="van" color={CHARCOAL} />
      </View>
    </MapMarker>
  );
}

/** Subscribes by itself, so that a fix redraws the marker and not the map around it. */
export function VanMarker({ runId, line }: { runId: string; line: RouteLine }) {
  const position = useTrackingQuery(runId).data?.position;
  return position ? <GlidingMarker line={line} target={position} /> : null;
}

const styles = StyleSheet.create({
  van: { padding: 5, borderWidth: 2, borderColor: CHARCOAL, backgroundColor: AMBER },
});
