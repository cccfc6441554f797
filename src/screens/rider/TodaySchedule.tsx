import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import { InfoCard, Stack, Text } from '../../components/design-system';
import { EmptyState, OfflineBanner } from '../../components/feedback';
import { ScreenContent } from '../../components/layout';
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
  onRefresh: () => Promise<unknown>;
}

export function TodaySchedule({ list, onRefresh }: TodayScheduleProps) {
  const { t } = useTranslation();
  const profile = useGetProfileQuery().data;
  const { nextBooking, remainingCount, closedCount, sections } =
    buildSchedule(list);

  if (!nextBooking && sections.length === 0) {
    return <EmptySchedule onRefresh={onRefresh} />;
  }
  return (
    <ScreenContent paddingTop="none" onRefresh={onRefresh}>
      <Text color="textSecondary">
        {joinDetails(
          profile?.name && getFirstName(profile.name),
          formatDate(list.today),
          remainingCount > 0 &&
            t('rider.today.remaining', { count: remainingCount }),
        )}
      </Text>
      <OfflineBanner detail={t('rider.today.offlineDetail')} />
      <RefusedMarksBanner />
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
      {sections.map(section => (
        <TrialSection key={section.title} {...section} />
      ))}
    </ScreenContent>
  );
}

function EmptySchedule({ onRefresh }: Pick<TodayScheduleProps, 'onRefresh'>) {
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
        <OfflineBanner />
        <RefusedMarksBanner />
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
