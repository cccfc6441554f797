import { Card, Stack } from '../../components/design-system';
import { Skeleton, SkeletonRows } from '../../components/feedback';
import { ScreenContent } from '../../components/layout';
import { sizes, typography } from '../../theme';

const ORDER_CARD_COUNT = 3;
const TRIAL_CARD_ASPECT_RATIO = 3;

export function OrdersSkeleton() {
  return (
    <ScreenContent gap="sm" paddingTop="xs">
      <Skeleton width="25%" height={typography.label.lineHeight} />
      <Stack gap="md">
        {Array.from({ length: ORDER_CARD_COUNT }, (_, index) => (
          <Card key={index} variant="outlined" gap="md">
            <Skeleton width="50%" height={typography.heading.fontSize} />
            <Skeleton width="40%" height={typography.label.fontSize} />
            <Skeleton height={sizes.thumbnail.height} radius="control" />
          </Card>
        ))}
      </Stack>
    </ScreenContent>
  );
}

export function BookingDetailSkeleton() {
  return (
    <ScreenContent gap="md">
      <Skeleton aspectRatio={TRIAL_CARD_ASPECT_RATIO} radius="card" />
      <SkeletonRows rowCount={4} />
    </ScreenContent>
  );
}
