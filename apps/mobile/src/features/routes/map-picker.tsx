import type { Place } from '@shuttle/domain/contract/routes';
import { getDistanceMeters, type LatLng } from '@shuttle/domain/geo';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { MapPanel } from '../../ui/map';
import { Footer } from '../../ui/screen';
import { Detail } from '../../ui/text';
import { AMBER, CHARCOAL } from '../../ui/theme';
import type { ChosenPlace } from './search-draft';

const NEARBY_METERS = 300;

/** Names a point after the nearest known place, if one is close. */
export function describePoint(point: LatLng, places: Place[]): ChosenPlace {
  const [nearest] = places
    .map((place) => ({ place, meters: getDistanceMeters(point, place) }))
    .filter(({ meters }) => meters <= NEARBY_METERS)
    .sort((first, second) => first.meters - second.meters);
  const address = nearest
    ? `Near ${nearest.place.address}`
    : `Pin at ${point.lat.toFixed(4)}, ${point.lng.toFixed(4)}`;
  return { ...point, address };
}

type Props = { places: Place[]; onPick: (place: ChosenPlace) => void; onCancel: () => void };

export function MapPicker({ places, onPick, onCancel }: Props) {
  const [center, setCenter] = useState<LatLng | null>(null);
  const [stops] = useState(() => places.filter((place) => place.is_stop));
  const pin = (
    <View style={styles.pinLayer}>
      <View style={styles.pinHead} />
      <View style={styles.pinStem} />
    </View>
  );

  return (
    <>
      <MapPanel
        style={styles.map}
        isInteractive
        framedPoints={stops}
        stops={stops}
        onCenterChange={setCenter}
        overlay={pin}
        unavailableText="The map is not available. Choose a stop from the list."
      />
      <Footer>
        <Detail>Move the map until the pin is on your spot.</Detail>
        <Button
          variant="primary"
          label="Use this point"
          isDisabled={!center}
          onPress={() => center && onPick(describePoint(center, places))}
        />
        <Button variant="link" label="Back to the list" onPress={onCancel} />
      </Footer>
    </>
  );
}

const PIN_PART_SIZE = 22;

const styles = StyleSheet.create({
  map: { flex: 1 },
  // The padding puts the stem's foot on the centre of the map.
  pinLayer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 2 * PIN_PART_SIZE,
    pointerEvents: 'none',
  },
  pinHead: {
    width: PIN_PART_SIZE,
    height: PIN_PART_SIZE,
    borderWidth: 3,
    borderColor: CHARCOAL,
    backgroundColor: AMBER,
  },
  pinStem: { width: 3, height: PIN_PART_SIZE, backgroundColor: CHARCOAL },
});
