import { Row, Stack } from '../../components/design-system';
import { BALANCE_TILE_HEIGHT } from '../../components/features/BalanceTiles';
import { Skeleton, SkeletonRows } from '../../components/feedback';
import { HorizontalScroll, ScreenContent } from '../../components/layout';
import { typography } from '../../theme';
import { GiftCardSkeleton } from './GiftCard';

export function RewardsSkeleton() {
  return (
    <ScreenContent gap="xxl" testID="rewards-skeleton">
      <Stack gap="md">
        <Row gap="md">
          <Skeleton flex={1} height={BALANCE_TILE_HEIGHT} radius="card" />
          <Skeleton flex={1} height={BALANCE_TILE_HEIGHT} radius="card" />
        </Row>
        <Skeleton width="80%" height={typography.small.lineHeight} />
      </Stack>
      <Stack gap="md">
        <Skeleton width="45%" height={typography.heading.lineHeight} />
        <HorizontalScroll scrollEnabled={false}>
          <GiftCardSkeleton />
          <GiftCardSkeleton />
          <GiftCardSkeleton />
        </HorizontalScroll>
      </Stack>
      <Stack gap="sm">
        <Skeleton width="50%" height={typography.heading.lineHeight} />
        <SkeletonRows rowCount={2} />
      </Stack>
    </ScreenContent>
  );
}
