import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

import { colors, radius, type TextVariant, tones } from '../../theme';
import { getInitial } from '../../utils/text';
import { Icon } from './Icon';
import { Text } from './Text';

const SIZES = {
  xs: { diameter: 28, textVariant: 'caption' },
  sm: { diameter: 40, textVariant: 'body' },
  md: { diameter: 44, textVariant: 'heading' },
  lg: { diameter: 56, textVariant: 'title' },
  xl: { diameter: 72, textVariant: 'display' },
} satisfies Record<string, { diameter: number; textVariant: TextVariant }>;

type AvatarProps = {
  name: string;
  size?: keyof typeof SIZES;
  /** `accent` marks the parent and the active child. */
  tone?: 'accent' | 'neutral';
};

export function Avatar({ name, size = 'md', tone = 'neutral' }: AvatarProps) {
  const { diameter, textVariant } = SIZES[size];
  const { foreground, background } = tones[tone];
  const initial = getInitial(name);

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: diameter,
          height: diameter,
          backgroundColor: colors[background],
        },
      ]}
    >
      {initial ? (
        <Text
          variant={textVariant}
          weight="bold"
          color={foreground}
          allowFontScaling={false}
        >
          {initial}
        </Text>
      ) : (
        <Icon icon={UserRound} color={foreground} size={diameter * 0.45} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
