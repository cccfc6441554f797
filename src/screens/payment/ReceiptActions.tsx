import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../components/design-system';
import { ActionBar } from '../../components/layout';
import { useDependencies } from '../../context/DependenciesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { ReceiptResponse } from '../../store/api';
import { useAppSelector } from '../../store/hooks';
import { selectAuthHeaders } from '../../store/session';

export function ReceiptActions({ receipt }: { receipt: ReceiptResponse }) {
  const { t } = useTranslation();
  const { apiUrl, sharing } = useDependencies();
  const navigation = useNavigation();
  const headers = useAppSelector(selectAuthHeaders);
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const [isDownloading, setIsDownloading] = useState(false);

  async function shareInvoice() {
    setIsDownloading(true);
    try {
      await sharing.sharePdf({
        url: `${apiUrl}/invoices/${receipt.invoice_id}/pdf`,
        headers,
        fileName: `${receipt.invoice_number}.pdf`,
      });
    } catch {
      showSnackbar({
        title: t('payment.receipt.downloadFailed'),
        message: t(`errors.${isOnline ? 'unknown' : 'offline'}.message`),
      });
    }
    setIsDownloading(false);
  }

  return (
    <ActionBar>
      <ButtonRow sizing="content">
        <Button
          label={t('payment.receipt.download')}
          icon={Download}
          variant="outline"
          isLoading={isDownloading}
          onPress={shareInvoice}
          testID="receipt-download"
        />
        <Button
          label={t('common.done')}
          onPress={navigation.goBack}
          testID="receipt-done"
        />
      </ButtonRow>
    </ActionBar>
  );
}
