import type { Point } from '@buurtbaken/schemas/geo';
import { Linking, Platform } from 'react-native';
import { translate } from '@/lib/i18n';
import { showToast } from '@/store/toast';

/** Hands a link to whichever app takes it, and says so when there is none. */
function openOutside(url: string): void {
  Linking.openURL(url).catch(() => showToast(translate('events.noAppForLink'), 'warning'));
}

export function openInMaps({ lat, lng }: Point, name: string): void {
  // Android ends a pin's name at the first closing bracket.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  openOutside(
    Platform.select({
      ios: `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`,
      android: `geo:0,0?q=${lat},${lng}(${label})`,
      default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`,
    }),
  );
}

/** Calendar apps subscribe to a `webcal` address, where they would import an `https` one once. */
export function subscribeInCalendar(feedUrl: string): void {
  openOutside(feedUrl.replace(/^https?/, 'webcal'));
}
