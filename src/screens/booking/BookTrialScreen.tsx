import { useTranslation } from 'react-i18next';

import { Card, Stack } from '../../components/design-system';
import { SlotPickerSkeleton } from '../../components/features/SlotPicker';
import { QueryFallback, Skeleton } from '../../components/feedback';
import { ScreenContent, ScreenLayout } from '../../components/layout';
import { useAddressSelection } from '../../hooks/useAddressSelection';
import { useBag } from '../../hooks/useBag';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSlotSelection } from '../../hooks/useSlotSelection';
import {
  useListAddressesQuery,
  useListChildrenQuery,
  type BagItemResponse,
} from '../../store/api';
import { sizes, typography } from '../../theme';
import { describePieces } from '../../utils/bookings';
import { BookTrialForm } from './BookTrialForm';
import { useBookingSubmission } from './useBookingSubmission';
import { useOfferCode } from './useOfferCode';

export function BookTrialScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const bagQuery = useBag();
  const addressQuery = useListAddressesQuery();
  const items = bagQuery.currentData?.items ?? [];
  const caption = useBagCaption(items);

  // This state is held here because the form unmounts while the app is offline.
  const addressSelection = useAddressSelection();
  const slotSelection = useSlotSelection();
  const offerCode = useOfferCode();
  const submission = useBookingSubmission();

  const { selectedDate } = slotSelection;
  const unloadedQuery = [bagQuery, addressQuery].find(
    query => !query.currentData,
  );

  return (
    <ScreenLayout
      title={t('booking.title')}
      caption={caption}
      testID="book-trial-screen"
    >
      {isOnline && selectedDate && !unloadedQuery ? (
        <BookTrialForm
          items={items}
          selectedDate={selectedDate}
          addressSelection={addressSelection}
          slotSelection={slotSelection}
          offerCode={offerCode}
          submission={submission}
        />
      ) : (
        <QueryFallback
          query={unloadedQuery ?? slotSelection.query}
          skeleton={<BookTrialSkeleton />}
          errorMessage={t('booking.loadFailedMessage')}
          offlineMessage={
            submission.status === 'unconfirmed'
              ? t('booking.unconfirmed.offline')
              : t('booking.offline')
          }
        />
      )}
    </ScreenLayout>
  );
}

function useBagCaption(items: BagItemResponse[]): string | undefined {
  const children = useListChildrenQuery().data?.items ?? [];
  const childNames = children
    .filter(child => items.some(item => item.child_id === child.id))
    .map(child => child.name);
  return items.length > 0
    ? describePieces(items.length, childNames)
    : undefined;
}

function BookTrialSkeleton() {
  return (
    <ScreenContent gap="xl">
      <Stack gap="sm">
        <Skeleton width="20%" height={typography.heading.lineHeight} />
        <Card>
          <Skeleton width="60%" height={sizes.touchTarget} radius="control" />
        </Card>
      </Stack>
      <SlotPickerSkeleton />
    </ScreenContent>
  );
}
