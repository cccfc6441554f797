import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { AddressSelection } from '../../hooks/useAddressSelection';
import { useAfterClose } from '../../hooks/useAfterClose';
import { formatShortAddress } from '../../utils/addresses';
import {
  Bold,
  BottomSheet,
  type BottomSheetProps,
  Button,
  IconTile,
  RadioCard,
  Stack,
} from '../design-system';

interface AddressPickerSheetProps extends Pick<
  BottomSheetProps,
  'isVisible' | 'onClose' | 'onClosed' | 'title'
> {
  selection: AddressSelection;
}

/** Calls `onClose` after an address is picked, and before the address form opens. */
export function AddressPickerSheet({
  selection,
  onClosed,
  ...sheetProps
}: AddressPickerSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAfterClose, handleClosed } = useAfterClose();

  function pickAddress(addressId: string) {
    selection.selectAddress(addressId);
    sheetProps.onClose();
  }

  function openAddressForm() {
    runAfterClose(() => navigation.navigate('AddressForm'));
    sheetProps.onClose();
  }

  return (
    <BottomSheet
      {...sheetProps}
      onClosed={() => {
        handleClosed();
        onClosed?.();
      }}
      footer={
        <Button
          label={t('addresses.add')}
          icon={Plus}
          variant="subtle"
          onPress={openAddressForm}
          testID="address-picker-add"
        />
      }
      testID="address-picker-sheet"
    >
      <Stack role="radiogroup" aria-label={sheetProps.title} gap="sm">
        {selection.addresses?.map(address => (
          <RadioCard
            key={address.id}
            title={address.label}
            subtitle={
              <>
                {formatShortAddress(address)}
                {!address.is_serviceable && (
                  <Bold color="warning">{`\n${t('addresses.notServed')}`}</Bold>
                )}
              </>
            }
            leading={<IconTile icon={MapPin} />}
            isSelected={address.id === selection.selectedAddress?.id}
            onPress={() => pickAddress(address.id)}
          />
        ))}
      </Stack>
    </BottomSheet>
  );
}
