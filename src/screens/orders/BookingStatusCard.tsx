import { useTranslation } from 'react-i18next';
import type { ImageRequireSource } from 'react-native';

import { images } from '../../assets/images';
import { TrialCard } from '../../components/design-system';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { BookingResponse } from '../../store/api';
import {
  type BookingStage,
  describeTrial,
  findStatusTime,
  getBookingStage,
} from '../../utils/bookings';
import { formatDate } from '../../utils/dates';
import { formatPaise } from '../../utils/money';

const FINISHED_IMAGES: Partial<Record<BookingStage, ImageRequireSource>> = {
  paid: images.paymentSuccess,
  completed: images.paymentSuccess,
  nothing_kept: images.emptyLooks,
  unpaid: images.emptyOrders,
  cancelled: images.emptyBag,
};

interface BookingStatusCardProps {
  booking: BookingResponse;
  isPaymentUnconfirmed: boolean;
}

export function BookingStatusCard({
  booking,
  isPaymentUnconfirmed,
}: BookingStatusCardProps) {
  const { t } = useTranslation();
  const { overline, title, detail } = {
    ...describeTrial(booking),
    ...(isPaymentUnconfirmed &&
      t('orders.detail.unconfirmedPayment', { returnObjects: true })),
  };
  const paidAt = findStatusTime(booking, 'paid');
  useAnnouncement(overline, title);

  return (
    <TrialCard
      variant={booking.is_open ? 'dark' : 'cream'}
      image={FINISHED_IMAGES[getBookingStage(booking)]}
      overline={overline}
      title={title}
      detail={
        paidAt && booking.paid_amount_paise !== null
          ? t('orders.amountPaidOn', {
              amount: formatPaise(booking.paid_amount_paise),
              date: formatDate(paidAt),
            })
          : detail
      }
      testID="booking-status-card"
    />
  );
}
