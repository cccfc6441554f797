import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For the only screen of a stack, where the button would otherwise close the app. */
export function useAndroidBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handlePress();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}
