import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '../../components/design-system';
import { ErrorBanner, OfflineBanner } from '../../components/feedback';
import { ActionBar, ScreenContent } from '../../components/layout';
import { useSnackbar } from '../../hooks/useSnackbar';
import {
  useCloseTrialMutation,
  type RiderBookingResponse,
} from '../../store/api';
import { formatBookingNumber } from '../../utils/bookings';
import { PieceList } from './PieceList';
import { RefusedMarksBanner } from './RefusedMarksBanner';
import { NotChargedCard, PaidCard } from './ResultCards';
import { useRequestAfterMarks } from './useRequestAfterMarks';

/** A paid or closed trial, with the pieces that go back to the shop. */
export function ResultStep({ booking }: { booking: RiderBookingResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [closeTrial] = useCloseTrialMutation();
  const returnedItems = booking.items.filter(
    ({ outcome }) => outcome === 'returned',
  );

  const closing = useRequestAfterMarks(async () => {
    await closeTrial({ bookingId: booking.id }).unwrap();
    showSnackbar({
      title: t('rider.result.closed'),
      message: formatBookingNumber(booking.booking_number),
    });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <>
      <ScreenContent gap="xl">
        <OfflineBanner />
        <RefusedMarksBanner />
        {booking.paid_amount_paise === null ? (
          <NotChargedCard booking={booking} />
        ) : (
          <PaidCard booking={booking} amountPaise={booking.paid_amount_paise} />
        )}
        {returnedItems.length > 0 ? (
          <PieceList title={t('rider.result.takeBack')} items={returnedItems} />
        ) : (
          <Text color="textSecondary" align="center">
            {t('rider.result.everythingKept')}
          </Text>
        )}
      </ScreenContent>
      <ActionBar>
        {booking.status === 'paid' || closing.buttonProps.isLoading ? (
          <>
            <ErrorBanner error={closing.error} />
            <Button
              {...closing.buttonProps}
              label={t('rider.result.close')}
              testID="rider-close-trial"
            />
          </>
        ) : (
          <Button
            label={t('rider.trial.backToToday')}
            variant="subtle"
            onPress={navigation.goBack}
          />
        )}
      </ActionBar>
    </>
  );
}
