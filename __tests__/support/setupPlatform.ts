import Ionicons from '@expo/vector-icons/Ionicons';
import { setUpTests } from 'react-native-reanimated';
import { resetPlatform } from './platform';

// Without Nitro, each createMMKV() returns a new in-memory store.
jest.mock('react-native-nitro-modules', () => ({}));

// The test renderer has no native views, and the sheet warns when its scroll view has no handle.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));

// jest-expo's native mock lacks the Android haptics call.
jest.mock('expo-haptics');

setUpTests();

beforeAll(() => Ionicons.loadFont());

beforeEach(() => {
  jest.useFakeTimers();
  resetPlatform();
});
