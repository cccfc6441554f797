import { type ReactNode, use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../theme';
import { Button, type ButtonProps, Stack, Text } from '../design-system';
import { ScreenContext } from '../layout/ScreenContext';

/** The height of the tab bar, so that the message has the same position on a screen without one. */
const TAB_BAR_ALLOWANCE = 112;

export type StateMessageProps = {
  illustration: ReactNode;
  title: string;
  message?: string;
  action?: ButtonProps;
  testID?: string;
};

/** Fills its parent and centres its content. It scrolls when it does not fit. */
export function StateMessage({
  illustration,
  title,
  message,
  action,
  testID,
}: StateMessageProps) {
  const { hasBottomBar } = use(ScreenContext);
  const isShortWindow = useIsShortWindow();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.container,
        !hasBottomBar && !isShortWindow && styles.raised,
      ]}
      testID={testID}
    >
      <Stack gap={isShortWindow ? 'lg' : 'xxl'} align="center">
        {illustration}
        <Stack gap="sm" style={styles.text}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          {message ? (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          ) : null}
        </Stack>
        {action && (
          <View style={styles.action}>
            <Button {...action} isCompact={isShortWindow} />
          </View>
        )}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
  raised: { paddingBottom: spacing.gutter + TAB_BAR_ALLOWANCE },
  text: { width: '100%', maxWidth: 300 },
  action: { minWidth: 200, maxWidth: '100%' },
});
