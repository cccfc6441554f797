import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import {
  EmptyState,
  QueryView,
  Skeleton,
  SkeletonRows,
} from '../../components/feedback';
import { ScreenContent, ScreenLayout } from '../../components/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBookingEvents } from '../../hooks/useBookingEvents';
import {
  useGetRiderBookingQuery,
  type RiderBookingResponse,
} from '../../store/api';
import type { ScreenProps } from '../../types/navigation';
import { formatBookingNumber } from '../../utils/bookings';
import { formatTimeRange } from '../../utils/dates';
import { isUnavailableError } from '../../utils/errors';
import { joinDetails } from '../../utils/text';
import { CloseEarlyButton } from './CloseEarlyButton';
import { DoorstepSteps } from './DoorstepSteps';
import { getTrialName } from './getTrialName';
import { ResultStep } from './ResultStep';
import { TripStep } from './TripStep';

const SKELETON_CARD_HEIGHT = 168;

export function TrialRunScreen({ route }: ScreenProps<'TrialRun'>) {
  const { t } = useTranslation();
  const query = useGetRiderBookingQuery({ bookingId: route.params.bookingId });
  const isReassigned = isUnavailableError(query.error);
  const booking = isReassigned ? undefined : query.currentData;
  useBookingEvents(booking);

  return (
    <ScreenLayout
      title={booking ? getTrialName(booking) : t('rider.trial.title')}
      caption={
        booking &&
        joinDetails(
          booking.contact && formatBookingNumber(booking.booking_number),
          formatTimeRange(booking.slot.start, booking.slot.end),
        )
      }
      right={booking && <CloseEarlyButton booking={booking} />}
      testID="trial-run-screen"
    >
      {isReassigned ? (
        <WithdrawnTrial reason="reassigned" />
      ) : (
        <QueryView
          query={query}
          skeleton={<TrialSkeleton />}
          errorTitle={t('rider.trial.loadFailed')}
        >
          {loadedBooking => <CurrentStep booking={loadedBooking} />}
        </QueryView>
      )}
    </ScreenLayout>
  );
}

function CurrentStep({ booking }: { booking: RiderBookingResponse }) {
  switch (booking.status) {
    case 'booked':
    case 'dispatched':
      return <TripStep booking={booking} />;
    case 'arrived':
    case 'awaiting_payment':
      return <DoorstepSteps booking={booking} />;
    case 'paid':
    case 'closed':
      return <ResultStep booking={booking} />;
    case 'cancelled':
      return <WithdrawnTrial reason="cancelled" />;
  }
}

function WithdrawnTrial({ reason }: { reason: 'cancelled' | 'reassigned' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, message } = t(`rider.${reason}`, { returnObjects: true });
  useAnnouncement(title);

  return (
    <EmptyState
      image={reason === 'cancelled' ? images.emptyOrders : images.rider}
      title={title}
      message={message}
      action={{
        label: t('rider.trial.backToToday'),
        onPress: navigation.goBack,
      }}
    />
  );
}

function TrialSkeleton() {
  return (
    <ScreenContent>
      <Skeleton height={SKELETON_CARD_HEIGHT} radius="card" />
      <SkeletonRows rowCount={4} />
    </ScreenContent>
  );
}
