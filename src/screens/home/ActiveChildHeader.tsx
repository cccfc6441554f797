import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Icon,
  Logo,
  Row,
  ScalingPressable,
  Text,
} from '../../components/design-system';
import { HeaderBar } from '../../components/layout';
import type { ChildResponse } from '../../store/api';
import { sizes, spacing } from '../../theme';
import { formatAge } from '../../utils/children';
import { joinDetails } from '../../utils/text';

interface ActiveChildHeaderProps {
  child: ChildResponse | undefined;
  onChildPress: () => void;
}

export function ActiveChildHeader({
  child,
  onChildPress,
}: ActiveChildHeaderProps) {
  const { t } = useTranslation();
  if (!child) {
    return (
      <HeaderBar>
        <Logo hasWordmark />
      </HeaderBar>
    );
  }

  const details = joinDetails(formatAge(child.age_months), child.size_code);
  return (
    <HeaderBar>
      <ScalingPressable
        aria-label={t('home.switchChildLabel', { name: child.name, details })}
        onPress={onChildPress}
        testID="home-child-switcher"
        style={styles.switcher}
      >
        <Avatar name={child.name} tone="accent" />
        <View style={styles.text}>
          <Row gap="xs">
            <Text variant="heading" numberOfLines={1}>
              {child.name}
            </Text>
            <Icon icon={ChevronDown} size={sizes.iconMedium} />
          </Row>
          <Text variant="small" color="textSecondary">
            {details}
          </Text>
        </View>
      </ScalingPressable>
      <Logo />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flexShrink: 1 },
});
