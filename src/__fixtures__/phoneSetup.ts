import { removeWhatHermesLacks } from '../../e2e/phone/runner/engine/hermes';

removeWhatHermesLacks(globalThis, process.env.EXPO_OS as 'ios' | 'android');

// For tests of a part that has words, without the app that would load them.
beforeAll(() => jest.requireActual('../i18n').loadLanguage('en'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);

// Without a native layout pass, the list is told the size of a phone's screen and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: screen,
    measureFirstChildLayout: screen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  };
});
