import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Stack,
  StatusChip,
  Text,
  TextButton,
} from '../../components/design-system';
import { ErrorBanner, OfflineBanner } from '../../components/feedback';
import { ActionBar, ScreenContent } from '../../components/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import {
  useCreatePaymentRequestMutation,
  type RiderBookingResponse,
  type RiderPaymentRequestResponse,
} from '../../store/api';
import { formatPaise } from '../../utils/money';
import { getFirstName } from '../../utils/text';
import { PaymentQrCard } from './PaymentQrCard';
import { RefusedMarksBanner } from './RefusedMarksBanner';
import { useRequestAfterMarks } from './useRequestAfterMarks';

interface PaymentStepProps {
  booking: RiderBookingResponse;
  paymentRequest: RiderPaymentRequestResponse;
  onChangePieces: () => void;
}

export function PaymentStep({
  booking,
  paymentRequest,
  onChangePieces,
}: PaymentStepProps) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const [createPaymentRequest] = useCreatePaymentRequestMutation();
  const regeneration = useRequestAfterMarks(() =>
    createPaymentRequest({ bookingId: booking.id }).unwrap(),
  );
  const hasFailed = paymentRequest.status === 'failed';
  const statusText = t(`rider.qr.${hasFailed ? 'paymentFailed' : 'waiting'}`, {
    name: getFirstName(booking.contact?.name ?? ''),
  });
  useAnnouncement(paymentRequest.is_payable ? statusText : undefined);
  const changePiecesAction = {
    label: t('rider.qr.changePieces'),
    onPress: onChangePieces,
  };

  return (
    <>
      <ScreenContent
        gap={isShortWindow ? 'sm' : 'lg'}
        paddingTop={isShortWindow ? 'none' : 'md'}
      >
        <OfflineBanner title={t('rider.qr.offline')} />
        <RefusedMarksBanner />
        <Stack accessible paddingBottom="xs">
          <Text
            variant={isShortWindow ? 'display' : 'amount'}
            align="center"
            testID="rider-amount"
          >
            {formatPaise(paymentRequest.amount_paise)}
          </Text>
          <Text color="textSecondary" align="center">
            {t('rider.qr.amountFor', { count: booking.kept_count })}
          </Text>
          {paymentRequest.discount_paise > 0 && (
            <Text variant="small" color="success" align="center">
              {t('rider.qr.discount', {
                amount: formatPaise(paymentRequest.discount_paise),
              })}
            </Text>
          )}
        </Stack>
        <PaymentQrCard paymentRequest={paymentRequest} />
        <Stack align="center">
          {paymentRequest.is_payable ? (
            <StatusChip
              label={statusText}
              tone={hasFailed ? 'danger' : 'warning'}
            />
          ) : (
            <TextButton {...changePiecesAction} />
          )}
        </Stack>
      </ScreenContent>
      <ActionBar>
        {paymentRequest.is_payable ? (
          <Button {...changePiecesAction} variant="subtle" />
        ) : (
          <>
            <ErrorBanner error={regeneration.error} />
            <Button
              {...regeneration.buttonProps}
              label={t('rider.qr.generate')}
              icon={RefreshCw}
            />
          </>
        )}
      </ActionBar>
    </>
  );
}
