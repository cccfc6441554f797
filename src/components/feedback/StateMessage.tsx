import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, type ButtonProps, Stack, Text } from '../design-system';

export type StateMessageProps = {
  illustration: ReactNode;
  title: string;
  message?: string;
  action?: ButtonProps;
  testID?: string;
};

/** Fills its parent, with the content above the centre. It scrolls when it does not fit. */
export function StateMessage({
  illustration,
  title,
  message,
  action,
  testID,
}: StateMessageProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.container}
      testID={testID}
    >
      <View style={styles.spaceAbove} />
      <Stack gap="xxl" align="center">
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
            <Button {...action} />
          </View>
        )}
      </Stack>
      <View style={styles.spaceBelow} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.gutter },
  spaceAbove: { flexGrow: 2 },
  spaceBelow: { flexGrow: 3 },
  text: { width: '100%', maxWidth: 300 },
  action: { minWidth: 200, maxWidth: '100%' },
});
