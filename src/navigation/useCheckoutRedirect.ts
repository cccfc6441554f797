import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { selectActiveCheckout } from '../store/checkout';
import { useAppSelector } from '../store/hooks';

/** Reopens Pay, which asks the server for the result, when the app was killed during a payment. */
export function useCheckoutRedirect(): void {
  const navigation = useNavigation();
  const activeCheckout = useAppSelector(selectActiveCheckout);

  const reopenCheckout = useEffectEvent(() => {
    if (activeCheckout && navigation.isFocused()) {
      const { bookingId } = activeCheckout;
      navigation.navigate('BookingDetail', { bookingId });
      navigation.navigate('Pay', activeCheckout);
    }
  });

  useEffect(() => {
    // The navigator's mount effect runs after this one and restores the initial routes.
    const timer = setTimeout(() => reopenCheckout());
    return () => clearTimeout(timer);
  }, []);
}
