import { Platform } from 'react-native';

interface Destination {
  lat: number;
  lng: number;
  addressText: string;
}

/** A typed address is stored with its town's centre, so one with a street number is more exact. */
export function getDirectionsUrl({ lat, lng, addressText }: Destination): string {
  const destination = encodeURIComponent(/\d/.test(addressText) ? addressText : `${lat},${lng}`);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
