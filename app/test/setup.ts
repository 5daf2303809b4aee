import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Queries wait on a real server and database, which can take seconds on a busy machine.
configure({ asyncUtilTimeout: 20_000 });
