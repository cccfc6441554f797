import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { useGetShopQuery } from '../../store/api';
import { Banner } from '../feedback';

export function NotServedBanner() {
  const { t } = useTranslation();
  const city = useGetShopQuery().data?.city_name;
  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      title={t('addresses.notServed')}
      message={city && t('addresses.servedCity', { city })}
      testID="address-not-served"
    />
  );
}
