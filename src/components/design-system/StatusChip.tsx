import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing, type Tone, tones } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export type StatusChipProps = {
  label: string;
  tone: Tone;
  /** A dot by default; `null` shows only the label. */
  icon?: IconComponent | null;
  /** Uses a white fill, for a cream card. */
  isOnSurface?: boolean;
  testID?: string;
};

export function StatusChip({
  label,
  tone,
  icon,
  isOnSurface,
  testID,
}: StatusChipProps) {
  const { foreground, background } = tones[tone];
  return (
    <View
      testID={testID}
      style={[
        styles.chip,
        { backgroundColor: colors[isOnSurface ? 'background' : background] },
      ]}
    >
      {icon === undefined && (
        <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
      )}
      {icon && (
        <Icon icon={icon} color={foreground} size={14} strokeWidth={2} />
      )}
      <Text
        variant="caption"
        weight="semiBold"
        color={foreground}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 26,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xxs,
    borderRadius: radius.full,
  },
  dot: { width: 6, height: 6, borderRadius: radius.full },
});
