import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, OfflineBanner } from '../../components/feedback';
import { useFlushBag } from '../../hooks/useBag';
import { useBagRejections } from '../../hooks/useBagRejections';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLiveOpenBooking } from '../../hooks/useOpenBooking';
import { useSnackbar } from '../../hooks/useSnackbar';
import {
  rejectionsDismissed,
  selectHasFailedOperations,
} from '../../store/bagQueue';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { describeError } from '../../utils/errors';

export function BagNotices() {
  const { t } = useTranslation();
  return (
    <>
      <OfflineBanner detail={t('bag.offlineDetail')} />
      <UnsavedEditsBanner />
      <RejectionsBanner />
    </>
  );
}

function UnsavedEditsBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasFailedOperations = useAppSelector(selectHasFailedOperations);
  const flushBag = useFlushBag();
  const showSnackbar = useSnackbar();

  function retryEdits() {
    flushBag().catch(error => showSnackbar(describeError(error)));
  }

  if (!isOnline || !hasFailedOperations) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('bag.unsaved.title')}
      message={t('bag.unsaved.message')}
      action={{ label: t('common.tryAgain'), onPress: retryEdits }}
    />
  );
}

function RejectionsBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const description = useBagRejections();

  if (!description) {
    return null;
  }
  return (
    <Banner
      {...description}
      action={{
        label: t('bag.rejections.dismiss'),
        onPress: () => dispatch(rejectionsDismissed()),
      }}
      testID="bag-rejections"
    />
  );
}

export function OpenTrialBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const booking = useLiveOpenBooking();

  if (!booking) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      title={t('bag.openTrial.title')}
      message={t('bag.openTrial.message')}
      action={{
        label: t('bag.openTrial.view'),
        'aria-label': t('bag.openTrial.viewLabel'),
        onPress: () =>
          navigation.navigate('BookingDetail', { bookingId: booking.id }),
      }}
    />
  );
}
