import type { Point } from '@buurtbaken/schemas/geo';
import * as Location from 'expo-location';
import { createUserStore } from '@/store/create-user-store';

const FIX_TIMEOUT_MS = 15_000;

/** In a browser, the library would otherwise settle for a position of any age. */
const FRESH_FIX: Location.LocationOptions & PositionOptions = {
  accuracy: Location.Accuracy.High,
  maximumAge: 0,
};

const lastAnswer = createUserStore('location', { wasRefused: false });

export type LocationPermission = 'granted' | 'denied' | 'undetermined';
export type LocationResult =
  { status: 'found'; point: Point } | { status: 'denied' | 'unavailable' };

/** Android also says "denied" once a permission for "only this time" has run out. */
const hasLapsed = ({ granted, canAskAgain }: Location.PermissionResponse): boolean =>
  process.env.EXPO_OS === 'android' && !granted && canAskAgain && !lastAnswer.getState().wasRefused;

export async function locationPermission(): Promise<LocationPermission> {
  return Location.getForegroundPermissionsAsync().then(
    (permission) => (hasLapsed(permission) ? 'undetermined' : permission.status),
    // Browsers without the Permissions API tell only when asked for a position.
    () => 'undetermined',
  );
}

async function findPosition(): Promise<LocationResult> {
  const { coords } = await Location.getCurrentPositionAsync(FRESH_FIX);
  return { status: 'found', point: { lat: coords.latitude, lng: coords.longitude } };
}

/** Asks for permission if need be, then for the device's position. */
export async function currentLocation(): Promise<LocationResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    // Not `granted`, which is also false in a browser that may locate but finds nothing.
    const wasRefused = (await Location.requestForegroundPermissionsAsync()).status !== 'granted';
    lastAnswer.setState({ wasRefused });
    if (wasRefused) return { status: 'denied' };
    const timeout = new Promise<LocationResult>((resolve) => {
      timer = setTimeout(() => resolve({ status: 'unavailable' }), FIX_TIMEOUT_MS);
    });
    return await Promise.race([findPosition(), timeout]);
  } catch {
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
