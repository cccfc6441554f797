import { useTranslation } from 'react-i18next';

import { SummaryRow } from '../../components/design-system';
import { formatPaise } from '../../utils/money';

interface SavingRowProps {
  kind: 'coins' | 'discount';
  savingPaise: number;
}

export function SavingRow({ kind, savingPaise }: SavingRowProps) {
  const { t } = useTranslation();
  return (
    <SummaryRow
      label={t(`payment.bill.${kind}`)}
      value={formatPaise(-savingPaise)}
      variant={savingPaise > 0 ? 'saving' : 'standard'}
      testID={`payment-${kind}`}
    />
  );
}
