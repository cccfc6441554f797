import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Row, Text, TextButton } from '../../components/design-system';
import { useDependencies } from '../../context/DependenciesContext';
import { useSnackbar } from '../../hooks/useSnackbar';

export function ContactRow({ email }: { email: string }) {
  const { t } = useTranslation();
  const { appVersion, clipboard } = useDependencies();
  const showSnackbar = useSnackbar();

  async function openMailApp() {
    try {
      await Linking.openURL(`mailto:${email}`);
    } catch {
      clipboard.copyText(email);
      showSnackbar(t('help.emailCopied', { returnObjects: true }));
    }
  }

  return (
    <Row canWrap justify="space-between">
      <TextButton
        role="link"
        label={email}
        icon={Mail}
        onPress={openMailApp}
        testID="help-email"
      />
      <Text variant="caption" color="textSecondary">
        {t('help.version', { version: appVersion })}
      </Text>
    </Row>
  );
}
