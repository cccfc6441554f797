import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '../../components/feedback';
import { formatBookingNumber } from '../../utils/bookings';
import { describeError, getErrorCode, isRefusal } from '../../utils/errors';
import type { QrLookup } from './useQrLookup';

const TEST_ID = 'scan-error';

interface QrLookupBannerProps {
  lookup: QrLookup;
  riderName: string;
  bookingNumber: number | undefined;
}

/** Says why the scanned QR cannot be paid. Renders nothing until a lookup fails. */
export function QrLookupBanner({
  lookup,
  riderName,
  bookingNumber,
}: QrLookupBannerProps) {
  const { t } = useTranslation();

  if (lookup.status === 'unknown_qr') {
    return (
      <Banner
        title={t('payment.scan.unknownQr.title')}
        message={t('payment.scan.unknownQr.message', { rider: riderName })}
        testID={TEST_ID}
      />
    );
  }
  if (lookup.status !== 'failed') {
    return null;
  }
  const { error, retryLookup } = lookup;
  if (getErrorCode(error) === 'wrong_booking' && bookingNumber) {
    return (
      <Banner
        title={describeError(error).title}
        message={t('payment.scan.wrongBooking', {
          rider: riderName,
          bookingNumber: formatBookingNumber(bookingNumber),
        })}
        testID={TEST_ID}
      />
    );
  }
  const retryAction = { label: t('common.tryAgain'), onPress: retryLookup };
  return (
    <ErrorBanner
      error={error}
      action={isRefusal(error) ? undefined : retryAction}
      testID={TEST_ID}
    />
  );
}
