import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryView, Skeleton } from '../../components/feedback';
import { ScreenContent, ScreenLayout } from '../../components/layout';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useListRiderBookingsQuery } from '../../store/api';
import { sizes, typography } from '../../theme';
import { SignOutButton } from './SignOutButton';
import { TodaySchedule } from './TodaySchedule';

/** No event announces a new assignment. */
export const LIST_POLLING_INTERVAL_MS = 30_000;
const SKELETON_CARD_HEIGHT = 212;

export function RiderTodayScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const query = useListRiderBookingsQuery(undefined, {
    pollingInterval: isFocused ? LIST_POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  useRefetchOnFocus(query);

  return (
    <ScreenLayout
      variant="tab"
      title={t('rider.today.title')}
      right={<SignOutButton />}
      testID="rider-today-screen"
    >
      <QueryView
        query={query}
        skeleton={<ScheduleSkeleton />}
        errorTitle={t('rider.today.loadFailed')}
      >
        {list => (
          <TodaySchedule
            list={list}
            isStale={Boolean(query.error)}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}

function ScheduleSkeleton() {
  return (
    <ScreenContent paddingTop="none">
      <Skeleton width="60%" height={typography.body.lineHeight} />
      <Skeleton height={SKELETON_CARD_HEIGHT} radius="card" />
      <Skeleton width="30%" height={typography.heading.lineHeight} />
      <Skeleton height={sizes.row} />
      <Skeleton height={sizes.row} />
    </ScreenContent>
  );
}
