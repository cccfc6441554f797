import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export type TimelineStep = {
  label: string;
  /** `stopped` ends the sequence early, as a cancellation does. */
  status: 'complete' | 'pending' | 'stopped';
  time?: string;
};

export function Timeline({
  steps,
  testID,
}: {
  steps: readonly TimelineStep[];
  testID?: string;
}) {
  return (
    <Stack paddingHorizontal="lg" testID={testID}>
      {steps.map((step, index) => (
        <StepRow
          key={index}
          step={step}
          isFirst={index === 0}
          isLast={index === steps.length - 1}
        />
      ))}
    </Stack>
  );
}

type StepRowProps = { step: TimelineStep; isFirst: boolean; isLast: boolean };

function StepRow({
  step: { label, status, time },
  isFirst,
  isLast,
}: StepRowProps) {
  const { t } = useTranslation();
  const isPending = status === 'pending';

  return (
    <Row
      accessible
      aria-label={isPending ? t('common.pendingStep', { label }) : undefined}
      gap="md"
    >
      <View style={styles.markerColumn}>
        <View style={[styles.connector, isFirst && styles.hidden]} />
        <View style={[styles.marker, styles[status]]}>
          {!isPending && (
            <Icon
              icon={status === 'stopped' ? X : Check}
              color="textInverse"
              size={12}
              strokeWidth={3}
            />
          )}
        </View>
        <View style={[styles.connector, isLast && styles.hidden]} />
      </View>
      <Row canWrap flex={1} justify="space-between" paddingVertical="sm">
        <Text
          variant={isPending ? 'small' : 'label'}
          color={isPending ? 'textSecondary' : 'text'}
        >
          {label}
        </Text>
        {time ? (
          <Text variant="small" color="textSecondary">
            {time}
          </Text>
        ) : null}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  markerColumn: { alignSelf: 'stretch', alignItems: 'center' },
  connector: {
    flex: 1,
    width: sizes.borderThick,
    backgroundColor: colors.border,
  },
  hidden: { opacity: 0 },
  marker: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  complete: { backgroundColor: colors.accent },
  pending: { borderWidth: sizes.borderThick, borderColor: colors.border },
  stopped: { backgroundColor: colors.textMuted },
});
