import { AppState } from 'react-native';

/** The `inactive` state of iOS counts as active: the app is still visible behind a system prompt. */
export function isAppActive(): boolean {
  return AppState.currentState !== 'background';
}

/** Calls `listener` when the app enters or leaves the background. Returns the unsubscribe function. */
export function addAppActiveListener(
  listener: (isActive: boolean) => void,
): () => void {
  let wasActive = isAppActive();
  const subscription = AppState.addEventListener('change', state => {
    const isActive = state !== 'background';
    if (isActive !== wasActive) {
      wasActive = isActive;
      listener(isActive);
    }
  });
  return () => subscription.remove();
}
