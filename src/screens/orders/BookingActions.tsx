import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  type TotalRowProps,
} from '../../components/design-system';
import { ActionBar } from '../../components/layout';
import type { AttemptResponse, BookingResponse } from '../../store/api';
import type { ScreenProps } from '../../types/navigation';
import { formatPaise } from '../../utils/money';
import { canGiveFitFeedback } from './bookingRules';
import { CancelTrialButton } from './CancelTrialButton';
import { RescheduleButton } from './RescheduleButton';

interface BookingActionsProps {
  booking: BookingResponse;
  unconfirmedAttempt: AttemptResponse | undefined;
}

export function BookingActions({
  booking,
  unconfirmedAttempt,
}: BookingActionsProps) {
  const { t } = useTranslation();
  const navigation =
    useNavigation<ScreenProps<'BookingDetail'>['navigation']>();
  const params = { bookingId: booking.id };

  switch (booking.status) {
    case 'booked':
      return (
        <ActionBar>
          <ButtonRow>
            <CancelTrialButton bookingId={booking.id} />
            <RescheduleButton booking={booking} />
          </ButtonRow>
        </ActionBar>
      );
    case 'dispatched':
      return null;
    case 'arrived':
      return <ActionBar total={describeRunningTotal(booking, t)} />;
    case 'awaiting_payment':
      return (
        <ActionBar total={describeRunningTotal(booking, t)}>
          {unconfirmedAttempt ? (
            <Button
              label={t('orders.detail.viewPayment')}
              variant="outline"
              onPress={() =>
                navigation.navigate('Pay', {
                  ...params,
                  paymentRequestId: unconfirmedAttempt.payment_request_id,
                })
              }
            />
          ) : (
            <Button
              label={t('orders.detail.scan')}
              icon={ScanLine}
              onPress={() => navigation.navigate('Scan', params)}
              testID="booking-scan"
            />
          )}
        </ActionBar>
      );
    case 'cancelled':
      return (
        <ActionBar>
          <Button
            label={t('orders.detail.viewBag')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Bag' })}
          />
        </ActionBar>
      );
    case 'paid':
    case 'closed':
      return (
        <ActionBar>
          <ButtonRow>
            {canGiveFitFeedback(booking) && (
              <Button
                label={t('orders.detail.fitFeedback')}
                variant="subtle"
                onPress={() => navigation.navigate('FitFeedback', params)}
              />
            )}
            {booking.paid_amount_paise === null ? (
              <Button
                label={t('orders.empty.action')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
              />
            ) : (
              <Button
                label={t('orders.detail.receipt')}
                onPress={() => navigation.navigate('Receipt', params)}
              />
            )}
          </ButtonRow>
        </ActionBar>
      );
  }
}

function describeRunningTotal(
  booking: BookingResponse,
  t: TFunction,
): TotalRowProps {
  return {
    label: describeKeptCount(booking, t),
    detail:
      booking.discount_paise > 0
        ? t('orders.detail.discount', {
            amount: formatPaise(booking.discount_paise),
            code: booking.offer_code,
          })
        : t('orders.detail.returnsAreFree'),
    amount: formatPaise(booking.kept_subtotal_paise - booking.discount_paise),
    testID: 'booking-total',
  };
}

function describeKeptCount(booking: BookingResponse, t: TFunction): string {
  const { kept_count: keptCount, item_count: itemCount } = booking;
  if (booking.items.every(item => item.outcome !== 'pending')) {
    return t('orders.detail.keepingOfTotal', { keptCount, itemCount });
  }
  return keptCount === 0
    ? t('orders.detail.nothingKeptYet')
    : t('orders.detail.keepingSoFar', { keptCount });
}
