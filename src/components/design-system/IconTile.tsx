import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radius, sizes } from '../../theme';
import { Icon, type IconComponent } from './Icon';

type IconTileProps = {
  icon: IconComponent;
  /** `circle` is the large form above a centred title. */
  variant?: 'square' | 'circle';
  color?: ColorName;
  background?: ColorName;
};

export function IconTile({
  icon,
  variant = 'square',
  color,
  background = 'surface',
}: IconTileProps) {
  return (
    <View
      style={[
        styles.tile,
        styles[variant],
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon
        icon={icon}
        color={color}
        size={variant === 'circle' ? sizes.iconExtraLarge : sizes.icon}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  square: { width: 40, height: 40, borderRadius: radius.control },
  circle: { width: 72, height: 72, borderRadius: radius.full },
});
