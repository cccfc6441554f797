import { StyleSheet } from 'react-native';

import { type ColorName, colors, radius, sizes, spacing } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { LoadingDots } from './LoadingDots';
import { Row } from './Row';
import { ScalingPressable } from './ScalingPressable';
import { Text } from './Text';

type Palette = {
  background: ColorName;
  foreground: ColorName;
  border?: ColorName;
};

const PALETTES = {
  primary: { background: 'text', foreground: 'textInverse' },
  outline: { background: 'background', foreground: 'text', border: 'text' },
  subtle: { background: 'background', foreground: 'text', border: 'border' },
  light: { background: 'background', foreground: 'text' },
  confirmed: { background: 'successSurface', foreground: 'success' },
  destructive: { background: 'danger', foreground: 'textInverse' },
} satisfies Record<string, Palette>;

const DISABLED_PALETTE: Palette = {
  background: 'surfaceStrong',
  foreground: 'textMuted',
};

/** The props that every labelled control shares. */
export type Action = {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, where several controls have the same one. */
  'aria-label'?: string;
  isDisabled?: boolean;
  testID?: string;
};

export type ButtonProps = Action & {
  variant?: keyof typeof PALETTES;
  icon?: IconComponent;
  isCompact?: boolean;
  /** Shows dots in place of the label and ignores presses. */
  isLoading?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  onPress,
  testID,
}: ButtonProps) {
  const {
    background,
    foreground,
    border = background,
  }: Palette = isDisabled && !isLoading ? DISABLED_PALETTE : PALETTES[variant];

  return (
    <ScalingPressable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      <Row
        gap={isCompact ? 'tight' : 'sm'}
        justify="center"
        style={isLoading && styles.hidden}
      >
        {icon && (
          <Icon
            icon={icon}
            color={foreground}
            size={isCompact ? sizes.iconMedium : sizes.icon}
          />
        )}
        <Text
          variant={isCompact ? 'small' : 'body'}
          weight="semiBold"
          color={foreground}
          align="center"
        >
          {label}
        </Text>
      </Row>
      {isLoading && <LoadingDots color={foreground} />}
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg - sizes.borderMedium,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
    borderWidth: sizes.borderMedium,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radius.control },
  hidden: { opacity: 0 },
});
