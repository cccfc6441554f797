import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import { Button } from '../../components/design-system';
import { RefundNotices } from '../../components/features/RefundNotices';
import { EmptyState } from '../../components/feedback';
import { ActionBar, ScreenContent } from '../../components/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { AttemptResponse } from '../../store/api';
import type { UnpayableReason } from './paymentRules';

interface UnpayableStateProps {
  reason: UnpayableReason;
  riderName: string;
  attempts: AttemptResponse[];
  onScan: () => void;
  onViewTrial: () => void;
}

export function UnpayableState({
  reason,
  riderName,
  attempts,
  onScan,
  onViewTrial,
}: UnpayableStateProps) {
  const { t } = useTranslation();
  const title = t(`payment.unpayable.${reason}.title`);
  const message = t(`payment.unpayable.${reason}.message`, {
    rider: riderName,
  });
  useAnnouncement(title, message);

  return (
    <>
      <ScreenContent gap="sm">
        <RefundNotices attempts={attempts} />
        <EmptyState
          image={images.rider}
          title={title}
          message={message}
          testID="pay-unpayable"
        />
      </ScreenContent>
      <ActionBar>
        {reason === 'closed' ? (
          <Button
            label={t('payment.unpayable.viewTrial')}
            onPress={onViewTrial}
          />
        ) : (
          <Button
            label={t('payment.unpayable.scan')}
            icon={ScanLine}
            onPress={onScan}
          />
        )}
      </ActionBar>
    </>
  );
}
