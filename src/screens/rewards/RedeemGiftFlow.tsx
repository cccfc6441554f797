import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressPickerSheet } from '../../components/features/AddressPickerSheet';
import { useAddressSelection } from '../../hooks/useAddressSelection';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useSnackbar } from '../../hooks/useSnackbar';
import {
  type AddressResponse,
  type GiftResponse,
  useRedeemGiftMutation,
} from '../../store/api';
import { RedeemGiftSheet } from './RedeemGiftSheet';

/** What the screen showed when the parent chose the gift. A later refetch does not change it. */
export interface RedemptionDraft {
  gift: GiftResponse;
  gemBalance: number;
  latestRedemptionId: string | undefined;
}

type SheetName = 'confirmation' | 'addressPicker';

interface RedeemGiftFlowProps {
  draft: RedemptionDraft;
  isVisible: boolean;
  onClose: () => void;
}

export function RedeemGiftFlow({
  draft,
  isVisible,
  onClose,
}: RedeemGiftFlowProps) {
  const { gift, gemBalance, latestRedemptionId } = draft;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const addressSelection = useAddressSelection();
  const { getKey, resetKey } = useIdempotencyKey();
  const [redeemGift, { error, isLoading, reset }] = useRedeemGiftMutation();
  // The requested sheet is presented only after the other one has closed.
  const [requestedSheet, setRequestedSheet] =
    useState<SheetName>('confirmation');
  const [presentedSheet, setPresentedSheet] = useState(requestedSheet);
  const [isAddingAddress, setIsAddingAddress] = useState(false);
  const visibleSheet =
    isVisible &&
    isFocused &&
    !isAddingAddress &&
    presentedSheet === requestedSheet
      ? presentedSheet
      : null;

  async function confirmRedemption(address: AddressResponse) {
    // After a lost response, the same gift is a retry, whatever the address,
    // unless the parent chose it again with the first redemption on screen.
    const { data: redemption } = await redeemGift({
      giftId: gift.id,
      'Idempotency-Key': getKey({ giftId: gift.id, latestRedemptionId }),
      redemptionRequest: { address_id: address.id },
    });
    if (redemption) {
      resetKey();
      onClose();
      showSnackbar({
        title: t('rewards.redeem.done.title', { gift: gift.title }),
        message: t('rewards.redeem.done.message', {
          label: redemption.address.label,
        }),
      });
    }
  }

  function handleSheetClosed() {
    reset();
    setPresentedSheet(requestedSheet);
    // The form's first field cannot open the keyboard while the sheet is presented.
    if (isAddingAddress) {
      navigation.navigate('AddressForm');
      setIsAddingAddress(false);
    }
  }

  return (
    <>
      <RedeemGiftSheet
        isVisible={visibleSheet === 'confirmation'}
        gift={gift}
        gemBalance={gemBalance}
        address={addressSelection.selectedAddress}
        error={error}
        isLoading={isLoading}
        onAddAddress={() => setIsAddingAddress(true)}
        onChangeAddress={() => setRequestedSheet('addressPicker')}
        onConfirm={confirmRedemption}
        onClose={onClose}
        onClosed={handleSheetClosed}
      />
      <AddressPickerSheet
        isVisible={visibleSheet === 'addressPicker'}
        title={t('rewards.redeem.addressPickerTitle')}
        selection={addressSelection}
        onClose={() => setRequestedSheet('confirmation')}
        onClosed={handleSheetClosed}
      />
    </>
  );
}
