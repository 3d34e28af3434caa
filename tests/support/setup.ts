import 'expo-router/testing-library';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Linking } from 'react-native';

import { START_TIME } from './clock';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock'
  )
);

jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  useBottomSheetScrollableCreator: () => undefined,
}));

// Swipes are tested in Chromium.
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () => 'Swipeable'
);

// The viewport is tall enough for every station of a line to render.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 5000 };
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en' }]),
}));

// Hermes does not have it.
delete Intl.PluralRules;

const writeValues = AsyncStorage.multiSet.getMockImplementation();
const readValues = AsyncStorage.multiGet.getMockImplementation();

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: START_TIME });
  AppState.currentState = 'active';
  Linking.openURL.mockResolvedValue(true);
  AsyncStorage.multiSet.mockReset().mockImplementation(writeValues);
  AsyncStorage.multiGet.mockReset().mockImplementation(readValues);
  await AsyncStorage.clear();
});
