import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { ItemOutcome } from '../../store/api';
import { StatusChip, type StatusChipProps } from '../design-system';

const APPEARANCES: Record<
  ItemOutcome,
  Pick<StatusChipProps, 'icon' | 'tone'>
> = {
  pending: { icon: Clock, tone: 'warning' },
  kept: { icon: Check, tone: 'success' },
  returned: { icon: Undo2, tone: 'neutral' },
};

export function ItemOutcomeChip({ outcome }: { outcome: ItemOutcome }) {
  const { t } = useTranslation();
  return (
    <StatusChip
      {...APPEARANCES[outcome]}
      label={t(`orders.outcome.${outcome}`)}
    />
  );
}
