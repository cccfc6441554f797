import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import {
  DividedList,
  InfoCard,
  Stack,
  Text,
} from '../../components/design-system';
import { Banner, EmptyState, OfflineBanner } from '../../components/feedback';
import { ScreenContent } from '../../components/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useGetProfileQuery,
  type RiderBookingListResponse,
} from '../../store/api';
import { formatDate } from '../../utils/dates';
import { getFirstName, joinDetails } from '../../utils/text';
import { NextTrialCard } from './NextTrialCard';
import { RefusedMarksBanner } from './RefusedMarksBanner';
import { buildSchedule } from './schedule';
import { TrialSection } from './TrialSection';

interface TodayScheduleProps {
  list: RiderBookingListResponse;
  /** The last refresh failed, so `list` may lack a new trial. */
  isStale: boolean;
  onRefresh: () => Promise<unknown>;
}

export function TodaySchedule({
  list,
  isStale,
  onRefresh,
}: TodayScheduleProps) {
  const { t } = useTranslation();
  const profile = useGetProfileQuery().data;
  const { nextBooking, remainingCount, closedCount, sections } =
    buildSchedule(list);

  if (!nextBooking && sections.length === 0) {
    return <EmptySchedule isStale={isStale} onRefresh={onRefresh} />;
  }
  return (
    <ScreenContent gap="xs" paddingTop="none" onRefresh={onRefresh}>
      <Stack gap="lg">
        <Text color="textSecondary">
          {joinDetails(
            profile?.name && getFirstName(profile.name),
            formatDate(list.today),
            remainingCount > 0 &&
              t('rider.today.remaining', { count: remainingCount }),
          )}
        </Text>
        <SyncBanners isStale={isStale} />
        {nextBooking ? (
          <NextTrialCard
            key={nextBooking.id}
            booking={nextBooking}
            today={list.today}
          />
        ) : (
          <InfoCard
            image={images.rider}
            title={t(
              `rider.today.empty.${closedCount > 0 ? 'doneTitle' : 'title'}`,
            )}
            message={t('rider.today.empty.message')}
          />
        )}
      </Stack>
      <DividedList>
        {sections.map(section => (
          <TrialSection key={section.title} {...section} />
        ))}
      </DividedList>
    </ScreenContent>
  );
}

function EmptySchedule({
  isStale,
  onRefresh,
}: Omit<TodayScheduleProps, 'list'>) {
  const { t } = useTranslation();
  const [isRefreshing, startTransition] = useTransition();

  function handleRefresh() {
    startTransition(async () => {
      await onRefresh();
    });
  }

  return (
    <>
      <Stack gap="sm" paddingHorizontal="gutter">
        <SyncBanners isStale={isStale} />
      </Stack>
      <EmptyState
        image={images.rider}
        title={t('rider.today.empty.title')}
        message={t('rider.today.empty.message')}
        action={{
          label: t('rider.today.empty.action'),
          icon: RefreshCw,
          variant: 'outline',
          isLoading: isRefreshing,
          onPress: handleRefresh,
        }}
      />
    </>
  );
}

function SyncBanners({ isStale }: Pick<TodayScheduleProps, 'isStale'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      <OfflineBanner detail={t('rider.today.offlineDetail')} />
      {isOnline && isStale && (
        <Banner
          tone="warning"
          {...t('rider.today.refreshFailed', { returnObjects: true })}
        />
      )}
      <RefusedMarksBanner />
    </>
  );
}
