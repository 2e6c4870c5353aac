import { AppState } from 'react-native';

import { createNativeAppLifecycle } from './nativeAppLifecycle';

it.each([
  ['active', { isInForeground: true, isVisible: true }],
  ['inactive', { isInForeground: false, isVisible: true }],
  ['background', { isInForeground: false, isVisible: false }],
])('maps the %s state to %j', (currentState, expectedFlags) => {
  const { isInForeground, isVisible } = createNativeAppLifecycle();

  AppState.currentState = currentState;

  expect({ isInForeground: isInForeground(), isVisible: isVisible() }).toEqual(expectedFlags);
});
