import Gift from 'lucide-react-native/icons/gift';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import {
  type IconComponent,
  IconTile,
  ListRow,
  Stack,
  Text,
} from '../../components/design-system';
import { i18n } from '../../i18n';
import type { RewardEntryResponse, RewardReason } from '../../store/api';
import { formatShortDate } from '../../utils/dates';
import { formatInteger } from '../../utils/money';

const ICON_BY_REASON: Record<RewardReason, IconComponent> = {
  referral: UsersRound,
  redeem: ShoppingBag,
  gift: Gift,
};

export function LedgerRow({ entry }: { entry: RewardEntryResponse }) {
  const { t } = useTranslation();
  const isCredit = entry.delta > 0;

  return (
    <Stack accessible testID="ledger-row">
      <ListRow
        leading={<IconTile icon={ICON_BY_REASON[entry.reason]} />}
        title={describeEntry(entry)}
        subtitle={formatShortDate(entry.created_at)}
        trailing={
          <Stack align="flex-end">
            <Text variant="heading" color={isCredit ? 'success' : 'text'}>
              {(isCredit ? '+' : '') + formatInteger(entry.delta)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`rewards.units.${entry.currency}`, {
                count: Math.abs(entry.delta),
              })}
            </Text>
          </Stack>
        }
      />
    </Stack>
  );
}

function describeEntry({
  reason,
  subject,
  is_own_first_order,
}: RewardEntryResponse): string {
  if (is_own_first_order) {
    return i18n.t('rewards.ledger.ownFirstOrder');
  }
  return subject
    ? i18n.t(`rewards.ledger.withSubject.${reason}`, { subject })
    : i18n.t(`rewards.ledger.withoutSubject.${reason}`);
}
