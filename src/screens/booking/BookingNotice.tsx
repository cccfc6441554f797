import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isSlotError } from '../../components/features/SlotPicker';
import {
  Banner,
  type BannerProps,
  ErrorBanner,
} from '../../components/feedback';
import type {
  BagItemResponse,
  BookingSummaryResponse,
  ErrorCode,
} from '../../store/api';
import { removeFromBag } from '../../store/bag';
import { useAppDispatch } from '../../store/hooks';
import { describeErrorCode, isOfferError } from '../../utils/errors';
import type { BookingSubmission } from './useBookingSubmission';

interface BookingNoticeProps {
  items: BagItemResponse[];
  openBooking: BookingSummaryResponse | undefined;
  submission: BookingSubmission;
  onReviewBag: () => void;
}

/** Why the trial is not booked, unless the slot picker or the offer field shows the reason. */
export function BookingNotice({
  items,
  openBooking,
  submission,
  onReviewBag,
}: BookingNoticeProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { status, refusal, clearRefusal } = submission;
  const soldOutItems = items.filter(item => item.is_sold_out);

  function openTrial(bookingId: string) {
    clearRefusal();
    navigation.navigate('BookingDetail', { bookingId });
  }

  function removeSoldOutItems() {
    clearRefusal();
    dispatch(removeFromBag(soldOutItems));
  }

  // The new booking is itself an open booking, and it empties the bag.
  if (status === 'submitting') {
    return null;
  }
  if (status === 'unconfirmed') {
    return (
      <Banner
        tone="warning"
        title={t('booking.unconfirmed.title')}
        message={t('booking.unconfirmed.message')}
      />
    );
  }
  if (openBooking) {
    return (
      <WarningBanner
        code="open_booking_exists"
        action={{
          label: t('booking.viewTrial'),
          onPress: () => openTrial(openBooking.id),
        }}
      />
    );
  }
  if (items.length === 0) {
    return <WarningBanner code="bag_empty" />;
  }
  if (soldOutItems[0]) {
    const { name, size_code: size } = soldOutItems[0];
    const count = soldOutItems.length;
    return (
      <Banner
        title={t('booking.soldOut.title', { count, name })}
        message={t('booking.soldOut.message', { count, size })}
        action={{ label: t('common.remove'), onPress: removeSoldOutItems }}
      />
    );
  }
  if (status === 'bagChanged') {
    return (
      <WarningBanner
        code="bag_version_stale"
        action={{ label: t('booking.review.action'), onPress: onReviewBag }}
      />
    );
  }
  return isSlotError(refusal) || isOfferError(refusal) ? null : (
    <ErrorBanner error={refusal} />
  );
}

interface WarningBannerProps extends Pick<BannerProps, 'action'> {
  code: ErrorCode;
}

function WarningBanner({ code, action }: WarningBannerProps) {
  return <Banner {...describeErrorCode(code)} tone="warning" action={action} />;
}
