import { useTranslation } from 'react-i18next';

import {
  ButtonRow,
  Chip,
  PieceRow,
  Stack,
} from '../../components/design-system';
import { Skeleton, SkeletonRows } from '../../components/feedback';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import type { BookingItemResponse, FitReason } from '../../store/api';
import { sizes } from '../../theme';
import { joinDetails } from '../../utils/text';

const REASONS: FitReason[] = ['too_small', 'too_large', 'disliked'];

interface FitFeedbackRowProps {
  item: BookingItemResponse;
  selectedReason: FitReason | null | undefined;
  /** Called with null when the selected reason is pressed again. */
  onChange: (reason: FitReason | null) => void;
}

export function FitFeedbackRow({
  item,
  selectedReason,
  onChange,
}: FitFeedbackRowProps) {
  const { t } = useTranslation();
  const getMediaUrl = useMediaUrl();
  const details = joinDetails(item.child_name, item.size_code);

  return (
    <Stack gap="xxs" paddingTop="tight" paddingBottom="lg" testID="fit-item">
      <PieceRow
        imageUrl={getMediaUrl(item.image)}
        title={item.name}
        subtitle={details}
      />
      <Stack role="radiogroup" aria-label={joinDetails(item.name, details)}>
        <ButtonRow gap="sm">
          {REASONS.map(reason => (
            <Chip
              key={reason}
              label={t(`fit.reasons.${reason}`)}
              isSelected={reason === selectedReason}
              isCompact
              onPress={() =>
                onChange(reason === selectedReason ? null : reason)
              }
            />
          ))}
        </ButtonRow>
      </Stack>
    </Stack>
  );
}

export function FitFeedbackRowSkeleton() {
  return (
    <Stack gap="xxs" paddingTop="tight" paddingBottom="sm">
      <SkeletonRows rowCount={1} />
      <ButtonRow gap="sm">
        {REASONS.map(reason => (
          <Skeleton key={reason} height={sizes.touchTarget} radius="full" />
        ))}
      </ButtonRow>
    </Stack>
  );
}
