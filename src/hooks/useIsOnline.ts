import { selectIsOnline } from '../store/connectivity';
import { useAppSelector } from '../store/hooks';

/** False while the phone has no network or the API is unreachable. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
