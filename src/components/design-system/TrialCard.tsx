import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ImageRequireSource, StyleSheet } from 'react-native';

import { images } from '../../assets/images';
import { sizes } from '../../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { SideArtwork } from './SideArtwork';
import { Stack } from './Stack';
import { Text } from './Text';

const MAX_ARTWORK_SIZE = 104;

type TrialCardProps = {
  /** The line above the title. */
  overline: string;
  title: string;
  detail?: string;
  /** `dark` while the trial is open. */
  variant?: 'dark' | 'cream';
  image?: ImageRequireSource;
  onPress?: () => void;
  testID?: string;
};

export function TrialCard({
  overline,
  title,
  detail,
  variant = 'dark',
  image = images.rider,
  onPress,
  testID,
}: TrialCardProps) {
  const isDark = variant === 'dark';
  const color = isDark ? 'textInverse' : 'text';

  return (
    <Card
      variant={variant}
      padding="sm"
      align="center"
      onPress={onPress}
      testID={testID}
      style={styles.card}
    >
      <Stack flex={1} gap="xxs" paddingVertical="sm" paddingHorizontal="sm">
        <Text
          variant="small"
          color={isDark ? 'textInverseSecondary' : 'textSecondary'}
        >
          {overline}
        </Text>
        <Text variant="title" color={color}>
          {title}
        </Text>
        {detail ? (
          <Row gap="xs" paddingTop="xs">
            <Text variant="small" color={color}>
              {detail}
            </Text>
            {onPress && (
              <Icon icon={ChevronRight} color={color} size={sizes.iconSmall} />
            )}
          </Row>
        ) : null}
      </Stack>
      <SideArtwork image={image} maxSize={MAX_ARTWORK_SIZE} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 120,
    flexDirection: 'row',
  },
});
