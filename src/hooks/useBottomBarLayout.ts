import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { SnackbarContext } from '../context/SnackbarContext';

/** Returns the `onLayout` handler that keeps the snackbar above a bottom bar of the focused screen. */
export function useBottomBarLayout(): (event: LayoutChangeEvent) => void {
  const controls = useContext(SnackbarContext);
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => controls?.addBottomOffset(height), [controls, height]),
  );

  return event => setHeight(event.nativeEvent.layout.height);
}
