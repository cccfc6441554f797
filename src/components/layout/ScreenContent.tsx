import { type ReactNode, type Ref, use } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing, type SpacingName } from '../../theme';
import { ScreenContext } from './ScreenContext';
import {
  type RefreshHandler,
  useScreenScrollProps,
} from './useScreenScrollProps';

/** Space below the caret for the rest of the field and its hint or error. */
const CARET_CLEARANCE = 56;

type ScreenContentProps = {
  gap?: SpacingName;
  paddingTop?: SpacingName;
  /** Increase it for a field whose button is in the content instead of an `ActionBar`. */
  caretClearance?: number;
  onRefresh?: RefreshHandler;
  ref?: Ref<KeyboardAwareScrollViewRef>;
  testID?: string;
  children: ReactNode;
};

/** The scrolling body of a screen. It keeps the focused field above the keyboard and the `ActionBar`. */
export function ScreenContent({
  gap = 'lg',
  paddingTop = 'md',
  caretClearance = CARET_CLEARANCE,
  onRefresh,
  ref,
  testID,
  children,
}: ScreenContentProps) {
  const { actionBarHeight } = use(ScreenContext);
  const scrollProps = useScreenScrollProps(onRefresh);

  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      ref={ref}
      bottomOffset={actionBarHeight + caretClearance}
      contentContainerStyle={[
        styles.content,
        scrollProps.contentContainerStyle,
        { gap: spacing[gap], paddingTop: spacing[paddingTop] },
      ]}
      testID={testID}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
