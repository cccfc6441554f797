import { sizes } from '../../theme';
import { Row, Stack } from '../design-system';
import { Skeleton } from './Skeleton';

/** The placeholder for a list of `PieceRow`s. */
export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <Stack>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" paddingVertical="tight">
          <Skeleton {...sizes.thumbnail} radius="control" />
          <Stack flex={1} gap="sm">
            <Skeleton width="60%" height={14} />
            <Skeleton width="35%" height={12} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
