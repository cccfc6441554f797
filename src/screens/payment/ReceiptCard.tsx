import { useTranslation } from 'react-i18next';

import {
  Card,
  Divider,
  Row,
  Stack,
  SummaryRow,
  Text,
} from '../../components/design-system';
import type { ReceiptResponse } from '../../store/api';
import { formatDateTime } from '../../utils/dates';
import { formatPaise } from '../../utils/money';
import { KeptPieceList } from './KeptPieceList';
import { SavingRow } from './SavingRow';

export function ReceiptCard({ receipt }: { receipt: ReceiptResponse }) {
  const { t } = useTranslation();
  const coinSavingPaise =
    receipt.subtotal_paise - receipt.discount_paise - receipt.amount_paise;

  return (
    <Card variant="outlined" padding="sm">
      <Stack gap="tight" paddingHorizontal="sm">
        <KeptPieceList items={receipt.items} />
        <Divider />
        <Stack paddingTop="xs">
          <SummaryRow
            label={t('payment.bill.subtotal')}
            value={formatPaise(receipt.subtotal_paise)}
          />
          {receipt.discount_paise > 0 && (
            <SavingRow kind="discount" savingPaise={receipt.discount_paise} />
          )}
          {coinSavingPaise > 0 && (
            <SavingRow kind="coins" savingPaise={coinSavingPaise} />
          )}
          <SummaryRow
            label={t('payment.bill.totalPaid')}
            value={formatPaise(receipt.amount_paise)}
            variant="total"
          />
        </Stack>
        <Divider />
        <Row
          canWrap
          gap="xs"
          justify="space-between"
          paddingTop="tight"
          paddingBottom="xs"
        >
          <Text variant="caption" color="textSecondary">
            {receipt.invoice_number}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDateTime(receipt.paid_at)}
          </Text>
        </Row>
      </Stack>
    </Card>
  );
}
