import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  type BottomSheetProps,
  Button,
  Divider,
  IconTile,
  ImageTile,
  ListRow,
  Text,
  TextButton,
} from '../../components/design-system';
import { NotServedBanner } from '../../components/features/NotServedBanner';
import { ErrorBanner } from '../../components/feedback';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import type { AddressResponse, GiftResponse } from '../../store/api';
import { formatShortAddress } from '../../utils/addresses';
import { isRefusal } from '../../utils/errors';

const IMAGE_HEIGHT = { regular: 184, short: 88 };

interface RedeemGiftSheetProps extends Pick<
  BottomSheetProps,
  'isVisible' | 'onClose' | 'onClosed'
> {
  gift: GiftResponse;
  gemBalance: number;
  address: AddressResponse | undefined;
  error: unknown;
  /** The request is running; the sheet stays open until it ends. */
  isLoading: boolean;
  onAddAddress: () => void;
  onChangeAddress: () => void;
  onConfirm: (address: AddressResponse) => void;
}

export function RedeemGiftSheet(props: RedeemGiftSheetProps) {
  const { isVisible, gift, gemBalance, isLoading, onClose, onClosed } = props;
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const getMediaUrl = useMediaUrl();

  function handleClose() {
    if (!isLoading) {
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('rewards.redeem.title')}
      footer={<SheetActions {...props} />}
      onClose={handleClose}
      onClosed={onClosed}
      testID="redeem-sheet"
    >
      <ImageTile
        source={getMediaUrl(gift.image)}
        height={isShortWindow ? IMAGE_HEIGHT.short : IMAGE_HEIGHT.regular}
        radius="card"
        padding={isShortWindow ? 'xs' : 'md'}
      />
      <ListRow
        title={gift.title}
        titleVariant="heading"
        subtitle={t('rewards.redeem.remainingGems', {
          count: gemBalance - gift.gem_cost,
        })}
        trailing={
          <Text variant="title">
            {t('rewards.gemCount', { count: gift.gem_cost })}
          </Text>
        }
        isCompact
      />
      <Divider />
      <AddressRow {...props} />
    </BottomSheet>
  );
}

function AddressRow({
  address,
  isLoading,
  onChangeAddress,
}: RedeemGiftSheetProps) {
  const { t } = useTranslation();

  if (!address) {
    return (
      <ListRow
        leading={<IconTile icon={MapPin} />}
        title={t('rewards.redeem.noAddress.title')}
        subtitle={t('rewards.redeem.noAddress.message')}
        isCompact
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon={MapPin} />}
      title={t('rewards.redeem.sendTo', { label: address.label })}
      subtitle={formatShortAddress(address)}
      trailing={
        <TextButton
          label={t('common.change')}
          aria-label={t('rewards.redeem.changeAddress')}
          isDisabled={isLoading}
          onPress={onChangeAddress}
        />
      }
      isCompact
    />
  );
}

function SheetActions({
  gift,
  address,
  error,
  isLoading,
  onAddAddress,
  onConfirm,
}: RedeemGiftSheetProps) {
  const { t } = useTranslation();

  if (!address) {
    return (
      <Button
        label={t('addresses.add')}
        icon={Plus}
        onPress={onAddAddress}
        testID="redeem-add-address"
      />
    );
  }
  return (
    <>
      {address.is_serviceable ? (
        <ErrorBanner error={error} />
      ) : (
        <NotServedBanner />
      )}
      <Button
        label={t('rewards.redeem.confirm', { count: gift.gem_cost })}
        isDisabled={!address.is_serviceable || isRefusal(error)}
        isLoading={isLoading}
        onPress={() => onConfirm(address)}
        testID="redeem-confirm"
      />
    </>
  );
}
