import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { occasionImages } from '../../assets/images';
import {
  ImageTile,
  ScalingPressable,
  SectionHeader,
  Stack,
  Text,
} from '../../components/design-system';
import { Skeleton } from '../../components/feedback';
import type { OccasionResponse } from '../../store/api';
import { spacing, typography } from '../../theme';

const TILE_ASPECT_RATIO = 173 / 156;

export function OccasionGrid({ occasions }: { occasions: OccasionResponse[] }) {
  const navigation = useNavigation();
  return (
    <GridSection>
      {occasions.map(({ id, title }) => (
        <ScalingPressable
          key={id}
          onPress={() => navigation.navigate('Occasion', { occasionId: id })}
          testID={`home-occasion-${id}`}
          style={styles.cell}
        >
          <ImageTile
            source={occasionImages[id]}
            aspectRatio={TILE_ASPECT_RATIO}
            padding="sm"
          />
          <Text variant="label">{title}</Text>
        </ScalingPressable>
      ))}
    </GridSection>
  );
}

export function OccasionGridSkeleton() {
  return (
    <GridSection>
      {Object.keys(occasionImages).map(id => (
        <View key={id} style={styles.cell}>
          <Skeleton aspectRatio={TILE_ASPECT_RATIO} />
          <Skeleton width="60%" height={typography.label.lineHeight} />
        </View>
      ))}
    </GridSection>
  );
}

function GridSection({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <Stack gap="md" paddingTop="md">
      <SectionHeader variant="title" title={t('home.occasionsTitle')} />
      <View style={styles.grid}>{children}</View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xl,
    marginHorizontal: -spacing.md / 2,
  },
  cell: { width: '50%', gap: spacing.sm, paddingHorizontal: spacing.md / 2 },
});
