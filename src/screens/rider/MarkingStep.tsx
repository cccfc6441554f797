import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DividedList,
  ProgressBar,
  RichText,
  SectionHeader,
  Stack,
} from '../../components/design-system';
import { Banner, ErrorBanner, OfflineBanner } from '../../components/feedback';
import { ActionBar, ScreenContent } from '../../components/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useCloseTrialMutation,
  useCreatePaymentRequestMutation,
  type BookingItemResponse,
  type RiderBookingResponse,
} from '../../store/api';
import { useAppSelector } from '../../store/hooks';
import { selectHasMarkSyncFailed } from '../../store/markQueue';
import { formatPaise } from '../../utils/money';
import { MarkRow } from './MarkRow';
import { RefusedMarksBanner } from './RefusedMarksBanner';
import { useRequestAfterMarks } from './useRequestAfterMarks';

interface MarkingStepProps {
  booking: RiderBookingResponse;
  /** The booking's items with the queued marks applied. */
  items: BookingItemResponse[];
  /** The rider came from the QR and has changed no mark. */
  hasPayableQr: boolean;
  onShowQr: () => void;
}

export function MarkingStep({
  booking,
  items,
  hasPayableQr,
  onShowQr,
}: MarkingStepProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasSyncFailed = useAppSelector(selectHasMarkSyncFailed);
  const [createPaymentRequest] = useCreatePaymentRequestMutation();
  const [closeTrial] = useCloseTrialMutation();

  const { keptCount, returnedCount, keptPaise } = summarizeMarks(items);
  const markedCount = keptCount + returnedCount;
  const unmarkedCount = items.length - markedCount;
  const isNothingKept = returnedCount === items.length;

  const { buttonProps, error } = useRequestAfterMarks(async () => {
    if (isNothingKept) {
      await closeTrial({ bookingId: booking.id }).unwrap();
    } else {
      await createPaymentRequest({ bookingId: booking.id }).unwrap();
      onShowQr();
    }
  });

  function getHint(): string {
    if (unmarkedCount > 0) {
      return t('rider.marking.unmarked', { count: unmarkedCount });
    }
    if (hasPayableQr) {
      return t('rider.marking.changeEndsQr');
    }
    if (isOnline) {
      return t('rider.marking.complete');
    }
    return isNothingKept
      ? t('rider.marking.reconnectToClose')
      : t('rider.marking.reconnectForQr');
  }

  return (
    <>
      <ScreenContent gap="md">
        <OfflineBanner title={t('rider.marking.offline')} />
        {isOnline && hasSyncFailed && (
          <Banner
            tone="warning"
            {...t('rider.marking.syncFailed', { returnObjects: true })}
          />
        )}
        <RefusedMarksBanner />
        <SectionHeader
          variant="title"
          title={t('rider.marking.title')}
          detail={
            <RichText
              i18nKey="common.countOfTotal"
              values={{ value: markedCount, total: items.length }}
            />
          }
        />
        <Stack gap="sm">
          <ProgressBar
            label={t('rider.marking.progress')}
            value={markedCount}
            total={items.length}
          />
          <DividedList>
            {items.map(item => (
              <MarkRow
                key={item.id}
                booking={booking}
                item={item}
                isDisabled={buttonProps.isLoading}
              />
            ))}
          </DividedList>
        </Stack>
      </ScreenContent>
      <ActionBar
        total={{
          label: t('rider.marking.counts', { keptCount, returnedCount }),
          detail: getHint(),
          amount: formatPaise(keptPaise),
          testID: 'rider-kept-total',
        }}
      >
        <ErrorBanner error={error} />
        {hasPayableQr ? (
          <Button
            label={t('rider.marking.backToQr')}
            icon={QrCode}
            onPress={onShowQr}
          />
        ) : (
          <Button
            {...buttonProps}
            label={
              isNothingKept
                ? t('rider.marking.closeNothingKept')
                : t('rider.qr.generate')
            }
            icon={isNothingKept ? undefined : QrCode}
            isDisabled={unmarkedCount > 0 || !isOnline}
            testID="rider-finish-marking"
          />
        )}
      </ActionBar>
    </>
  );
}

function summarizeMarks(items: BookingItemResponse[]) {
  const keptItems = items.filter(({ outcome }) => outcome === 'kept');
  return {
    keptCount: keptItems.length,
    returnedCount: items.filter(({ outcome }) => outcome === 'returned').length,
    keptPaise: keptItems.reduce((sum, item) => sum + item.price_paise, 0),
  };
}
