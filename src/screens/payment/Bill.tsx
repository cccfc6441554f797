import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import {
  Button,
  Divider,
  Stack,
  SummaryRow,
  SwitchRow,
  TotalRow,
} from '../../components/design-system';
import { RefundNotices } from '../../components/features/RefundNotices';
import {
  Banner,
  ErrorBanner,
  Skeleton,
  SkeletonRows,
} from '../../components/feedback';
import { ActionBar, ScreenContent } from '../../components/layout';
import type { PaymentRequestResponse } from '../../store/api';
import { sizes, typography } from '../../theme';
import { formatInteger, formatPaise } from '../../utils/money';
import { BillHeading } from './BillHeading';
import { KeptPieceList } from './KeptPieceList';
import { getPaymentTerms } from './paymentRules';
import { SavingRow } from './SavingRow';
import type { CheckoutFlow, StartFailure } from './useCheckout';

interface BillProps {
  paymentRequest: PaymentRequestResponse;
  flow: CheckoutFlow;
}

export function Bill({ paymentRequest, flow }: BillProps) {
  const { t } = useTranslation();
  const terms = getPaymentTerms(
    paymentRequest,
    flow.attempt,
    flow.shouldUseCoins,
  );
  const coinTerms = getPaymentTerms(paymentRequest, flow.attempt, true);
  const coinCount = coinTerms.coins_used;
  const coinSavingPaise = paymentRequest.amount_paise - coinTerms.amount_paise;
  const amount = formatPaise(terms.amount_paise);

  return (
    <>
      <ScreenContent>
        <RefundNotices attempts={flow.attempts} />
        <BillHeading paymentRequest={paymentRequest} flow={flow} />
        <KeptPieceList items={paymentRequest.items} />
        {coinCount > 0 && (
          <SwitchRow
            image={images.coins}
            title={t('payment.pay.useCoins', {
              count: coinCount,
              coins: formatInteger(coinCount),
            })}
            subtitle={t('payment.pay.coinSaving', {
              amount: formatPaise(coinSavingPaise),
            })}
            isChecked={flow.shouldUseCoins}
            isDisabled={flow.isPaying}
            onChange={flow.setShouldUseCoins}
            testID="pay-coins-switch"
          />
        )}
        <Stack gap="md" paddingTop="tight">
          <Stack>
            <SummaryRow
              label={t('payment.bill.subtotal')}
              value={formatPaise(paymentRequest.subtotal_paise)}
            />
            <SavingRow
              kind="discount"
              savingPaise={paymentRequest.discount_paise}
            />
            {coinCount > 0 && (
              <SavingRow
                kind="coins"
                savingPaise={flow.shouldUseCoins ? coinSavingPaise : 0}
              />
            )}
          </Stack>
          <Divider />
        </Stack>
        <TotalRow
          label={t('payment.bill.total')}
          detail={t('payment.bill.includesTax')}
          amount={amount}
          testID="pay-total"
        />
      </ScreenContent>
      <ActionBar>
        {flow.startFailure && (
          <StartFailureBanner failure={flow.startFailure} />
        )}
        <Button
          label={t('payment.pay.action', { amount })}
          icon={Lock}
          isLoading={flow.isPaying}
          onPress={() => flow.payBill(terms)}
          testID="pay-submit"
        />
      </ActionBar>
    </>
  );
}

function StartFailureBanner({ failure }: { failure: StartFailure }) {
  const { t } = useTranslation();
  return failure.kind === 'error' ? (
    <ErrorBanner error={failure.error} />
  ) : (
    <Banner
      tone="warning"
      title={t('payment.amountChanged.title')}
      message={t('payment.amountChanged.message')}
    />
  );
}

export function BillSkeleton() {
  return (
    <ScreenContent testID="pay-skeleton">
      <Stack gap="xs">
        <Skeleton width="65%" height={typography.display.lineHeight} />
        <Skeleton width="80%" height={typography.body.lineHeight} />
      </Stack>
      <SkeletonRows rowCount={2} />
      <Skeleton height={sizes.row} />
      <Skeleton height={sizes.row} />
    </ScreenContent>
  );
}
