import { useIsFocused } from '@react-navigation/native';
import CameraIcon from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  Icon,
  IconButton,
  Stack,
  Text,
} from '../../components/design-system';
import { Spinner } from '../../components/feedback';
import { ActionBar, Header } from '../../components/layout';
import { useDependencies } from '../../context/DependenciesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import type { PaymentRequestResponse } from '../../store/api';
import { sizes } from '../../theme';
import { QrLookupBanner } from './QrLookupBanner';
import { useQrLookup } from './useQrLookup';
import { Viewfinder } from './Viewfinder';

interface ScannerViewProps {
  /** False while the system's permission prompt is open. */
  hasCameraAccess: boolean;
  isPaused: boolean;
  riderName: string;
  bookingNumber: number | undefined;
  onFound: (paymentRequest: PaymentRequestResponse) => void;
  onEnterCode: () => void;
  onCameraError: () => void;
}

/** Fills the window with the camera preview, so it draws its own header. */
export function ScannerView({
  hasCameraAccess,
  isPaused,
  riderName,
  bookingNumber,
  onFound,
  onEnterCode,
  onCameraError,
}: ScannerViewProps) {
  const { t } = useTranslation();
  const { Camera } = useDependencies().qrScanner;
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { handleScan, lookup } = useQrLookup(onFound);

  const scanningStep = lookup.status === 'loading' ? 'loading' : 'aiming';
  const step = hasCameraAccess ? scanningStep : 'permission';
  const instruction = t(`payment.scan.${step}.title`, { rider: riderName });
  useAnnouncement(instruction);
  // The screen does not scroll, so large text leaves room for either the instruction or a banner.
  const hasBanner = ['failed', 'unknown_qr'].includes(lookup.status);

  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      {hasCameraAccess && (
        <Camera
          isActive={isFocused && isAppActive && !isPaused}
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onError={onCameraError}
        />
      )}
      <Header
        title={t('payment.scan.title')}
        leftButton="close"
        right={
          hasCameraAccess && (
            <IconButton
              icon={isTorchOn ? FlashlightOff : Flashlight}
              label={t(`payment.scan.${isTorchOn ? 'torchOff' : 'torchOn'}`)}
              onPress={() => setIsTorchOn(!isTorchOn)}
              testID="scan-torch"
            />
          )
        }
      />
      <Stack
        flex={1}
        gap="xxxl"
        align="center"
        justify="center"
        paddingHorizontal="gutter"
        paddingVertical="md"
      >
        <Viewfinder>
          {step === 'loading' && <Spinner />}
          {step === 'permission' && (
            <Icon
              icon={CameraIcon}
              color="textInverse"
              size={sizes.iconExtraLarge}
            />
          )}
        </Viewfinder>
        {!(isLargeText && hasBanner) && (
          <Stack gap="sm">
            <Text variant="title" color="textInverse" align="center">
              {instruction}
            </Text>
            {!isLargeText && (
              <Text color="textInverseSecondary" align="center">
                {t(`payment.scan.${step}.message`)}
              </Text>
            )}
          </Stack>
        )}
      </Stack>
      <ActionBar>
        <QrLookupBanner
          lookup={lookup}
          riderName={riderName}
          bookingNumber={bookingNumber}
        />
        <Button
          label={t('payment.code.label')}
          icon={KeyboardIcon}
          variant="light"
          onPress={onEnterCode}
          testID="scan-enter-code"
        />
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
