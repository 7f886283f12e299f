import type { Place } from '@shuttle/domain/contract/routes';
import { createPlaceSearch } from '@shuttle/domain/place-search';
import { useMutation } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import { getCurrentLocation } from '../../platform/location';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { Column, Rule } from '../../ui/layout';
import { LinkRow } from '../../ui/list-row';
import { QueryFallback } from '../../ui/query-state';
import { ScrollArea } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { describePoint, MapPicker } from './map-picker';
import { usePlacesQuery } from './route-queries';
import type { ChosenPlace } from './search-draft';

const MAX_SUGGESTIONS = 20;
const NO_PLACES: Place[] = [];

type PickHandler = (place: ChosenPlace) => void;

function CurrentLocationRow({ places, onPick }: { places: Place[]; onPick: PickHandler }) {
  const lookup = useMutation({ mutationFn: getCurrentLocation });
  if (lookup.data === null) {
    return (
      <Banner
        icon="locate"
        title="We can't use your location"
        detail="Type an address or a stop instead."
      />
    );
  }
  return (
    <LinkRow
      icon="locate"
      tone="accent"
      title={lookup.isPending ? 'Finding you…' : 'Use my location'}
      onPress={() =>
        lookup.mutate(undefined, {
          onSuccess: (point) => point && onPick(describePoint(point, places)),
        })
      }
    />
  );
}

function Suggestions({
  places,
  text,
  onPick,
}: {
  places: Place[];
  text: string;
  onPick: PickHandler;
}) {
  const searchPlaces = useMemo(() => createPlaceSearch(places), [places]);
  const matches = text
    ? searchPlaces(text, MAX_SUGGESTIONS)
    : places.filter((place) => place.is_stop).slice(0, MAX_SUGGESTIONS);

  if (text && matches.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No match"
        detail="We list the stops and addresses along our routes. For anywhere else, pick it on the map."
      />
    );
  }
  return matches.map((place) => (
    <LinkRow
      key={`${place.address} ${place.lat} ${place.lng}`}
      icon={place.is_stop ? 'van' : 'pin'}
      title={place.address}
      onPress={() => onPick(place)}
    />
  ));
}

export function PlacePicker({
  title,
  onPick,
  onClose,
}: {
  title: string;
  onPick: PickHandler;
  onClose: () => void;
}) {
  const placesQuery = usePlacesQuery();
  const places = placesQuery.data?.places ?? NO_PLACES;
  const [text, setText] = useState('');
  const searchText = useDeferredValue(text.trim());
  const [isOnMap, setIsOnMap] = useState(false);

  return (
    <Sheet isFullHeight title={title} onClose={onClose}>
      {isOnMap ? (
        <MapPicker places={places} onPick={onPick} onCancel={() => setIsOnMap(false)} />
      ) : (
        <>
          <Column padded>
            <TextField
              label="Stop or address"
              value={text}
              onChangeText={setText}
              autoFocus
              autoCorrect={false}
              enterKeyHint="search"
            />
          </Column>
          <Rule />
          <ScrollArea>
            {!searchText && <CurrentLocationRow places={places} onPick={onPick} />}
            <LinkRow
              icon="map"
              tone="accent"
              title="Pick on the map"
              onPress={() => setIsOnMap(true)}
            />
            {placesQuery.data ? (
              <Suggestions places={places} text={searchText} onPick={onPick} />
            ) : (
              <QueryFallback query={placesQuery} />
            )}
          </ScrollArea>
        </>
      )}
    </Sheet>
  );
}
