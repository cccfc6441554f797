import Clock from 'lucide-react-native/icons/clock';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {
  Card,
  Icon,
  RichText,
  Row,
  Stack,
  Text,
} from '../../components/design-system';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { RiderPaymentRequestResponse } from '../../store/api';
import { useAppSelector } from '../../store/hooks';
import { selectClockOffsetMs } from '../../store/serverClock';
import { colors, sizes } from '../../theme';
import { formatCountdown, formatTime } from '../../utils/dates';

const MIN_QR_SIZE = 168;
const MAX_QR_SIZE = 232;
/** The header, the amount, the short code and the action bar. The QR takes the rest. */
const RESERVED_HEIGHT = 410;
/** The padding and the short code. The expired notice keeps the same height. */
const PANEL_HEIGHT_WITHOUT_QR = { regular: 124, compact: 96 };

interface PaymentRequestProps {
  paymentRequest: RiderPaymentRequestResponse;
}

/** Only the server's `is_payable` hides the QR; the countdown never does. */
export function PaymentQrCard({ paymentRequest }: PaymentRequestProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const qrSize = Math.min(
    Math.max(height - RESERVED_HEIGHT, MIN_QR_SIZE),
    MAX_QR_SIZE,
  );
  const isCompact = useIsShortWindow();
  const panelHeight =
    qrSize + PANEL_HEIGHT_WITHOUT_QR[isCompact ? 'compact' : 'regular'];

  return (
    <Card padding="none">
      <Stack
        gap={isCompact ? 'sm' : 'lg'}
        paddingTop={isCompact ? 'md' : 'xxl'}
        paddingHorizontal={isCompact ? 'md' : 'xxl'}
        paddingBottom={isCompact ? 'sm' : 'xl'}
      >
        <Card variant="white" radius="tile" style={{ minHeight: panelHeight }}>
          {paymentRequest.is_payable ? (
            <PayableQr
              paymentRequest={paymentRequest}
              size={qrSize}
              isCompact={isCompact}
            />
          ) : (
            <ExpiredNotice />
          )}
        </Card>
        <Row gap="sm" justify="center">
          <Icon icon={Clock} color="textSecondary" size={sizes.iconMedium} />
          <Text
            color="textSecondary"
            style={styles.expiry}
            testID="rider-qr-expiry"
          >
            {paymentRequest.is_payable ? (
              <Countdown expiresAt={paymentRequest.expires_at} />
            ) : (
              t('rider.qr.expiredAt', {
                time: formatTime(paymentRequest.expires_at),
              })
            )}
          </Text>
        </Row>
      </Stack>
    </Card>
  );
}

function PayableQr({
  paymentRequest: { id, short_code: shortCode },
  size,
  isCompact,
}: PaymentRequestProps & { size: number; isCompact: boolean }) {
  const { t } = useTranslation();
  return (
    <Stack gap="lg" align="center" paddingTop={isCompact ? 'none' : 'lg'}>
      <View
        accessible
        role="img"
        aria-label={t('rider.qr.label')}
        testID="rider-qr"
      >
        <QRCode
          value={id}
          size={size}
          color={colors.text}
          backgroundColor={colors.background}
        />
      </View>
      <Stack>
        <Text variant="small" color="textSecondary" align="center">
          {t('rider.qr.enterCode')}
        </Text>
        <Text
          variant={isCompact ? 'title' : 'display'}
          isCode
          align="center"
          // A screen reader would pronounce each group as a word.
          aria-label={[...shortCode].join(' ')}
          testID="rider-short-code"
        >
          {`${shortCode.slice(0, 4)} ${shortCode.slice(4)}`}
        </Text>
      </Stack>
    </Stack>
  );
}

function ExpiredNotice() {
  const { t } = useTranslation();
  useAnnouncement(t('rider.qr.expired.title'));

  return (
    <Stack gap="sm" align="center" justify="center" style={styles.notice}>
      <Icon icon={TimerOff} size={sizes.iconExtraLarge} />
      <Text role="heading" variant="title" align="center">
        {t('rider.qr.expired.title')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('rider.qr.expired.message')}
      </Text>
    </Stack>
  );
}

function Countdown({ expiresAt }: { expiresAt: string }) {
  const { t } = useTranslation();
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const seconds = useCountdown(Date.parse(expiresAt) + clockOffsetMs);

  // Shown until the next refetch confirms the expiry.
  if (seconds === 0) {
    return t('rider.qr.validUntil', { time: formatTime(expiresAt) });
  }
  return (
    <RichText
      i18nKey="rider.qr.expiresIn"
      values={{ countdown: formatCountdown(seconds) }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1 },
  // With proportional digits, the centred line would shift every second.
  expiry: { fontVariant: ['tabular-nums'] },
});
