import { useTranslation } from 'react-i18next';

import {
  PieceRow,
  SectionHeader,
  Stack,
  StatusChip,
} from '../../components/design-system';
import { NextPageFooter } from '../../components/features/NextPageFooter';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { api, flattenPages } from '../../store/api';
import { formatShortDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

/** Renders nothing until the parent has redeemed a gift. */
export function RedemptionList() {
  const { t } = useTranslation();
  const getMediaUrl = useMediaUrl();
  const query = api.useListRedemptionPagesInfiniteQuery();
  const redemptions = query.data ? flattenPages(query.data) : [];

  if (redemptions.length === 0) {
    return null;
  }
  return (
    <Stack gap="xs">
      <SectionHeader title={t('rewards.redemptions.title')} />
      {redemptions.map(({ id, gift, gem_cost, status, created_at }) => (
        <PieceRow
          key={id}
          imageUrl={getMediaUrl(gift.image)}
          title={gift.title}
          subtitle={joinDetails(
            formatShortDate(created_at),
            t('rewards.gemCount', { count: gem_cost }),
          )}
          trailing={
            <StatusChip
              label={t(`rewards.redemptions.status.${status}`)}
              tone={status === 'delivered' ? 'success' : 'neutral'}
            />
          }
          testID="redemption-row"
        />
      ))}
      <NextPageFooter query={query} />
    </Stack>
  );
}
