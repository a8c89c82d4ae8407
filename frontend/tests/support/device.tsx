// Stand-ins for the native modules, each a `jest.fn` where a test may want another answer.
import '@shopify/flash-list/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 52.0907, longitude: 5.1214 },
  })),
}));

jest.mock('expo-notifications', () => {
  const subscribe = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
    dismissNotificationAsync: jest.fn(async () => undefined),
    dismissAllNotificationsAsync: jest.fn(async () => undefined),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationReceivedListener: subscribe(),
    addNotificationResponseReceivedListener: subscribe(),
  };
});

jest.mock('expo-task-manager', () => {
  const tasks = new Map();
  return { defineTask: (name, task) => tasks.set(name, task), tasks };
});
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({
    assets: [{ uri: 'file:///library/photo.jpg', width: 8000, height: 6000 }],
  })),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///cache/small.jpg' }), release() {} };
  const manipulate = jest.fn(() => ({ renderAsync: async () => image, release() {} }));
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  const photo = { uri: 'file:///camera/photo.jpg', width: 4000, height: 3000 };
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) },
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => photo }));
      // eslint-disable-next-line react-hooks/exhaustive-deps -- a camera gets ready once
      useEffect(() => void onCameraReady(), []);
      return null;
    },
  };
});

// An icon's glyph would otherwise count as part of its button's name.
jest.mock('@expo/vector-icons/Feather', () =>
  Object.assign(() => null, { loadFont: async () => undefined }),
);

jest.mock('@maplibre/maplibre-react-native', () => jest.requireActual('./maplibre'));
jest.mock('@/services/map-glyphs', () => ({
  unpackGlyphs: async () => ({
    glyphs: 'file:///glyphs/{fontstack}/{range}.pbf',
    regular: 'NotoSans',
    strong: 'NotoSans',
  }),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
