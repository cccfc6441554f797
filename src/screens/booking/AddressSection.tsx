import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Icon,
  ListRow,
  SectionHeader,
  Stack,
  TextButton,
} from '../../components/design-system';
import { AddressPickerSheet } from '../../components/features/AddressPickerSheet';
import { NotServedBanner } from '../../components/features/NotServedBanner';
import type { AddressSelection } from '../../hooks/useAddressSelection';
import { formatShortAddress } from '../../utils/addresses';

interface AddressSectionProps {
  selection: AddressSelection;
  onChange: () => void;
}

export function AddressSection({ selection, onChange }: AddressSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const address = selection.selectedAddress;

  function closePicker() {
    setIsPickerVisible(false);
    onChange();
  }

  return (
    <Stack gap="sm">
      <SectionHeader title={t('booking.address.heading')} />
      {address ? (
        <Card testID="booking-address">
          <ListRow
            isCompact
            icon={MapPin}
            title={address.label}
            subtitle={formatShortAddress(address)}
            trailing={
              <TextButton
                label={t('common.change')}
                aria-label={t('booking.address.changeLabel')}
                onPress={() => setIsPickerVisible(true)}
              />
            }
          />
        </Card>
      ) : (
        <Card
          variant="accent"
          onPress={() => navigation.navigate('AddressForm')}
          testID="booking-add-address"
        >
          <ListRow
            isCompact
            icon={Plus}
            title={t('addresses.add')}
            titleColor="accent"
            subtitle={t('booking.address.addMessage')}
            trailing={<Icon icon={ChevronRight} color="accent" />}
          />
        </Card>
      )}
      {address?.is_serviceable === false && <NotServedBanner />}
      <AddressPickerSheet
        title={t('booking.address.pickerTitle')}
        selection={selection}
        isVisible={isPickerVisible}
        onClose={closePicker}
      />
    </Stack>
  );
}
