import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useState,
} from 'react';

const HeightContext = createContext(0);
const SetHeightContext = createContext<(height: number) => void>(() => {});

/** Shares the height of the focused screen's bottom bars with views outside the navigator. */
export function BottomBarProvider({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  return (
    <SetHeightContext value={setHeight}>
      <HeightContext value={height}>{children}</HeightContext>
    </SetHeightContext>
  );
}

/** Includes the bottom inset; 0 if the focused screen has no tab bar or action bar. */
export function useBottomBarHeight(): number {
  return use(HeightContext);
}

export function useReportBottomBarHeight(height: number): void {
  const setHeight = use(SetHeightContext);
  useFocusEffect(
    useCallback(() => {
      setHeight(height);
    }, [height, setHeight]),
  );
}
