import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React Native's own TextInput runs, around a fake of its native view.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock(
  'react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent',
  () => jest.requireActual('./screen/FakeTextInput').nativeComponentModule,
);
jest.mock(
  'react-native/Libraries/Components/TextInput/RCTMultilineTextInputNativeComponent',
  () => jest.requireActual('./screen/FakeTextInput').nativeComponentModule,
);
jest.mock(
  'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent',
  () => jest.requireActual('./screen/FakeTextInput').nativeComponentModule,
);

// With a global Buffer, the library takes Expo's UTF-8-only TextDecoder for Node's. Hermes has no Buffer.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  let encoding;
  Object.assign(globalThis, { Buffer: undefined });
  jest.isolateModules(() => {
    encoding = jest.requireActual('@exodus/bytes/encoding-lite.js');
  });
  Object.assign(globalThis, { Buffer });
  return encoding;
});

setUpTests();
