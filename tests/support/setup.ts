// Replaces native modules, HTTP and the clock. Everything else is the real app.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';

import { resetAppMemory } from './app';
import { resetDevice } from './device';
import { fakeApi } from './fakeApi';
import { NOW } from './fixtures';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheet').bottomSheetMock);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-haptics');

jest.requireActual('react-native-reanimated').setUpTests();
configure({ asyncUtilTimeout: 3000 });

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllMocks();
  await AsyncStorage.clear();
  resetDevice();
  fakeApi.reset();
});

afterEach(() => {
  cleanup();
  resetAppMemory();
  jest.clearAllTimers();
});
