import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import {
  Button,
  type ButtonProps,
  Card,
  IconTile,
  InfoCard,
  Row,
  Stack,
  StatusChip,
  TextBlock,
  TextButton,
} from '../../components/design-system';
import {
  EmptyState,
  OfflineBanner,
  QueryView,
  SkeletonRows,
} from '../../components/feedback';
import {
  ActionBar,
  ScreenContent,
  ScreenLayout,
} from '../../components/layout';
import { useIsLargeText } from '../../hooks/useFontScale';
import {
  useGetShopQuery,
  useListAddressesQuery,
  type AddressResponse,
} from '../../store/api';
import type { ScreenProps } from '../../types/navigation';
import { formatLocality } from '../../utils/addresses';

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>) {
  const { t } = useTranslation();
  const query = useListAddressesQuery();
  const city = useGetShopQuery().data?.city_name;
  const addAction: ButtonProps = {
    label: t('addresses.add'),
    icon: Plus,
    onPress: () => navigation.navigate('AddressForm'),
    testID: 'addresses-add',
  };

  return (
    <ScreenLayout title={t('addresses.title')} testID="addresses-screen">
      <QueryView
        query={query}
        skeleton={
          <ScreenContent>
            <SkeletonRows rowCount={2} />
          </ScreenContent>
        }
        errorTitle={t('addresses.loadFailed')}
      >
        {({ items: addresses }) =>
          addresses.length === 0 ? (
            <EmptyState
              image={images.rider}
              title={t('addresses.empty.title')}
              message={t('addresses.empty.message')}
              action={addAction}
            />
          ) : (
            <>
              <ScreenContent gap="md" onRefresh={query.refetch}>
                <OfflineBanner />
                {addresses.map(address => (
                  <AddressCard
                    key={address.id}
                    address={address}
                    onEdit={() =>
                      navigation.navigate('AddressForm', {
                        addressId: address.id,
                      })
                    }
                  />
                ))}
                {city ? (
                  <InfoCard
                    image={images.rider}
                    title={t('addresses.coverage.title', { city })}
                    message={t('addresses.coverage.message')}
                  />
                ) : null}
              </ScreenContent>
              <ActionBar>
                <Button {...addAction} />
              </ActionBar>
            </>
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}

interface AddressCardProps {
  address: AddressResponse;
  onEdit: () => void;
}

function AddressCard({ address, onEdit }: AddressCardProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const lines = [address.line1, formatLocality(address), address.landmark];

  return (
    <Card variant="outlined" testID="address-card">
      <Row gap="md" align="flex-start">
        {!isLargeText && <IconTile icon={MapPin} />}
        <Stack flex={1} gap="sm">
          <TextBlock
            title={address.label}
            titleVariant="heading"
            subtitle={lines.filter(Boolean).join('\n')}
          />
          {!address.is_serviceable && (
            <Row>
              <StatusChip
                label={t('addresses.outsideArea')}
                tone="warning"
                icon={MapPinOff}
              />
            </Row>
          )}
        </Stack>
        <TextButton
          label={t('common.edit')}
          aria-label={t('addresses.editLabel', { label: address.label })}
          onPress={onEdit}
        />
      </Row>
    </Card>
  );
}
