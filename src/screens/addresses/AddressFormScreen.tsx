import { useTranslation } from 'react-i18next';

import { QueryView, SkeletonRows } from '../../components/feedback';
import { ScreenContent, ScreenLayout } from '../../components/layout';
import { useListAddressesQuery } from '../../store/api';
import type { ScreenProps } from '../../types/navigation';
import { AddressForm } from './AddressForm';

export function AddressFormScreen({ route }: ScreenProps<'AddressForm'>) {
  const { t } = useTranslation();
  const query = useListAddressesQuery();
  const addressId = route.params?.addressId;
  const isFirstAddress = query.data?.items.length === 0;

  return (
    <ScreenLayout
      title={addressId ? t('addresses.form.editTitle') : t('addresses.add')}
      testID="address-form-screen"
    >
      {addressId ? (
        <QueryView
          query={query}
          skeleton={
            <ScreenContent>
              <SkeletonRows />
            </ScreenContent>
          }
        >
          {({ items }) => (
            <AddressForm
              addressId={addressId}
              initialValues={items.find(({ id }) => id === addressId)}
            />
          )}
        </QueryView>
      ) : (
        <AddressForm
          initialValues={
            isFirstAddress
              ? { label: t('addresses.form.firstLabel') }
              : undefined
          }
        />
      )}
    </ScreenLayout>
  );
}
