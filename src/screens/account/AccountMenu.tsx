import { useNavigation } from '@react-navigation/native';
import Baby from 'lucide-react-native/icons/baby';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Gift from 'lucide-react-native/icons/gift';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Bold, DividedList, ListRow } from '../../components/design-system';
import { SignOutDialog } from '../../components/features/SignOutDialog';
import { i18n } from '../../i18n';
import {
  type ChildResponse,
  useGetShopQuery,
  useListAddressesQuery,
  useListChildrenQuery,
} from '../../store/api';
import { selectBagOperations } from '../../store/bagQueue';
import { useAppSelector } from '../../store/hooks';
import { formatInteger } from '../../utils/money';
import { getFirstName } from '../../utils/text';

/** A longer list of names does not fit one line beside the row's title. */
const MAX_NAME_LIST_LENGTH = 18;

export function AccountMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: childList } = useListChildrenQuery();
  const { data: addressList } = useListAddressesQuery();
  const { data: shop } = useGetShopQuery();

  return (
    <DividedList>
      <ListRow
        icon={Baby}
        title={t('account.menu.children')}
        value={childList && summarizeChildren(childList.items)}
        onPress={() => navigation.navigate('Children')}
        testID="you-children"
      />
      <ListRow
        icon={MapPin}
        title={t('account.menu.addresses')}
        value={
          addressList &&
          t('account.menu.savedCount', { count: addressList.items.length })
        }
        onPress={() => navigation.navigate('Addresses')}
        testID="you-addresses"
      />
      <ListRow
        icon={Gift}
        title={t('rewards.title')}
        onPress={() => navigation.navigate('Rewards')}
        testID="you-rewards"
      />
      <ListRow
        icon={UsersRound}
        title={t('referrals.title')}
        value={
          shop && (
            <Bold color="accent">
              {t('account.menu.referralReward', {
                coins: formatInteger(shop.referral_coins),
              })}
            </Bold>
          )
        }
        onPress={() => navigation.navigate('Referrals')}
        testID="you-referrals"
      />
      <ListRow
        icon={CircleQuestionMark}
        title={t('help.title')}
        onPress={() => navigation.navigate('Help')}
        testID="you-help"
      />
      <SignOutRow />
      <ListRow
        icon={Trash2}
        title={t('account.deletion.action')}
        titleColor="danger"
        onPress={() => navigation.navigate('DeleteAccount')}
        testID="you-delete-account"
      />
    </DividedList>
  );
}

function SignOutRow() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsentEdits = useAppSelector(selectBagOperations).length > 0;

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
        testID="you-sign-out"
      />
      <SignOutDialog
        isVisible={isConfirming}
        message={
          hasUnsentEdits
            ? t('account.signOut.unsentBagEdits')
            : t('account.signOut.message')
        }
        hasUnsentEdits={hasUnsentEdits}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function summarizeChildren(children: ChildResponse[]): string {
  const names = children.map(child => getFirstName(child.name)).join(', ');
  return names && names.length <= MAX_NAME_LIST_LENGTH
    ? names
    : i18n.t('account.menu.savedCount', { count: children.length });
}
