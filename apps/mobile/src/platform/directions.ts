import type { LatLng } from '@shuttle/domain/geo';
import { Linking, Platform } from 'react-native';

/** Opens the phone's own maps app at a destination. */
export function openDirections({ lat, lng }: LatLng): void {
  const webUrl = `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    default: webUrl,
  });
  // An Android phone may have no app for geo: links.
  Linking.openURL(url).catch(() => Linking.openURL(webUrl));
}
