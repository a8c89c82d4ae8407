import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { currentLocation, locationPermission } from '@/services/location';

const DENIED_FOR_NOW = { status: 'denied', granted: false, canAskAgain: true };

test('on Android a lapsed "only this time" may be asked for again, unlike a refusal', async () => {
  await currentLocation();
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce(DENIED_FOR_NOW);
  expect(await locationPermission()).toBe(Platform.OS === 'android' ? 'undetermined' : 'denied');

  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce(DENIED_FOR_NOW);
  expect(await currentLocation()).toEqual({ status: 'denied' });
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce(DENIED_FOR_NOW);
  expect(await locationPermission()).toBe('denied');
});

test('a device that may locate but finds nothing has not refused', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({
    status: 'granted',
    granted: false,
  });
  Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('No signal'));

  expect(await currentLocation()).toEqual({ status: 'unavailable' });
});
