import type { Point } from '@buurtbaken/schemas/geo';
import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 15_000;

export type LocationPermission = 'granted' | 'denied' | 'undetermined';
export type LocationResult =
  { status: 'found'; point: Point } | { status: 'denied' | 'unavailable' };

export async function locationPermission(): Promise<LocationPermission> {
  return Location.getForegroundPermissionsAsync().then(
    ({ status }) => status,
    // Browsers without the Permissions API tell only when asked for a position.
    () => 'undetermined',
  );
}

async function findPosition(): Promise<LocationResult> {
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
  return { status: 'found', point: { lat: coords.latitude, lng: coords.longitude } };
}

/** Asks for permission if need be, then for the device's position. */
export async function currentLocation(): Promise<LocationResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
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
