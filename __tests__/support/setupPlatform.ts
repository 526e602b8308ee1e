import Ionicons from '@expo/vector-icons/Ionicons';
import { setUpTests } from 'react-native-reanimated';

// Without Nitro, each createMMKV() returns a new in-memory store.
jest.mock('react-native-nitro-modules', () => ({}));

setUpTests();

beforeAll(() => Ionicons.loadFont());

beforeEach(() => {
  jest.useFakeTimers();
});
