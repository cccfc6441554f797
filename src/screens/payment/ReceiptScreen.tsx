import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import { Artwork, Stack, Text } from '../../components/design-system';
import { BounceIn } from '../../components/features/BounceIn';
import { QueryView, Skeleton, SkeletonRows } from '../../components/feedback';
import { ScreenContent, ScreenLayout } from '../../components/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  useGetProfileQuery,
  useGetReceiptQuery,
  type ReceiptResponse,
} from '../../store/api';
import { typography } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { formatPaise } from '../../utils/money';
import { getFirstName } from '../../utils/text';
import { ReceiptActions } from './ReceiptActions';
import { ReceiptCard } from './ReceiptCard';

const ARTWORK_SIZE = 176;

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const receiptQuery = useGetReceiptQuery(route.params);

  return (
    <ScreenLayout
      title={t('payment.receipt.title')}
      leftButton="close"
      testID="receipt-screen"
    >
      <QueryView
        query={receiptQuery}
        skeleton={<ReceiptSkeleton />}
        errorTitle={t('payment.receipt.loadFailed')}
        errorMessage={t('payment.receipt.loadFailedMessage')}
        offlineMessage={t('payment.receipt.offline')}
      >
        {receipt => (
          <>
            <ScreenContent gap="xxl" paddingTop="xs">
              <ReceiptHeading receipt={receipt} />
              <ReceiptCard receipt={receipt} />
            </ScreenContent>
            <ReceiptActions receipt={receipt} />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

function ReceiptHeading({ receipt }: { receipt: ReceiptResponse }) {
  const { t } = useTranslation();
  const parentName = useGetProfileQuery().data?.name ?? '';
  const title = t('payment.receipt.amountPaid', {
    amount: formatPaise(receipt.amount_paise),
  });
  useAnnouncement(title);

  return (
    <Stack gap="sm" align="center">
      <BounceIn>
        <Artwork image={images.paymentSuccess} size={ARTWORK_SIZE} />
      </BounceIn>
      <Stack gap="xs">
        <Text
          role="heading"
          variant="amount"
          align="center"
          testID="receipt-amount"
        >
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {t('payment.receipt.thanks', {
            count: receipt.items.length,
            name: getFirstName(parentName),
          })}
        </Text>
      </Stack>
    </Stack>
  );
}

function ReceiptSkeleton() {
  return (
    <ScreenContent gap="xxl" paddingTop="xs" testID="receipt-skeleton">
      <Stack gap="tight" align="center">
        <Skeleton width={ARTWORK_SIZE} height={ARTWORK_SIZE} radius="full" />
        <Skeleton width="60%" height={typography.amount.lineHeight} />
        <Skeleton width="80%" height={typography.body.lineHeight} />
      </Stack>
      <SkeletonRows />
    </ScreenContent>
  );
}
