import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBackButton } from '../useAndroidBackButton';

it('overrides the default back action', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener: jest.SpyInstance = jest.spyOn(
    BackHandler,
    'addEventListener',
  );
  const onPress = jest.fn();
  renderHook(() => useAndroidBackButton(onPress));
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isHandled = handleBackPress();

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});
