import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import {
  Button,
  Card,
  IconTile,
  Stack,
  Text,
  type Action,
} from '../../components/design-system';
import { ActionBar, ScreenContent } from '../../components/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useSnackbar } from '../../hooks/useSnackbar';
import { ShortCodeField, ShortCodeSubmitButton } from './ShortCodeControls';
import type { ShortCodeForm } from './useShortCodeForm';

type CameraProblem = 'denied' | 'unavailable' | 'failed';

interface CodeEntryViewProps {
  cameraProblem: CameraProblem;
  riderName: string;
  form: ShortCodeForm;
  onRetryCamera: () => void;
}

/** Replaces the scanner when the camera cannot be used. */
export function CodeEntryView({
  cameraProblem,
  riderName,
  form,
  onRetryCamera,
}: CodeEntryViewProps) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const showSnackbar = useSnackbar();
  const title = t(`payment.scan.${cameraProblem}.title`);
  useAnnouncement(title);

  async function openSettings() {
    try {
      await Linking.openSettings();
    } catch {
      showSnackbar({ title: t('payment.scan.openSettingsFailed') });
    }
  }

  const actionByProblem: Partial<Record<CameraProblem, Action>> = {
    denied: { label: t('payment.scan.openSettings'), onPress: openSettings },
    failed: { label: t('common.tryAgain'), onPress: onRetryCamera },
  };
  const action = actionByProblem[cameraProblem];

  return (
    <>
      <ScreenContent gap="xxl">
        <Card padding={isShortWindow ? 'lg' : 'xxl'} gap="lg" align="center">
          {!isShortWindow && (
            <IconTile
              icon={CameraOff}
              variant="circle"
              background="background"
            />
          )}
          <Stack gap="sm">
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            <Text color="textSecondary" align="center">
              {t(`payment.scan.${cameraProblem}.message`, { rider: riderName })}
            </Text>
          </Stack>
          {action && <Button {...action} variant="light" isCompact />}
        </Card>
        <ShortCodeField form={form} />
      </ScreenContent>
      <ActionBar>
        <ShortCodeSubmitButton form={form} />
      </ActionBar>
    </>
  );
}
