import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Shirt from 'lucide-react-native/icons/shirt';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { images } from '../../assets/images';
import {
  Button,
  IconTile,
  ImageTile,
  Logo,
  Row,
  Stack,
  Text,
  TextBlock,
} from '../../components/design-system';
import {
  ActionBar,
  HeaderBar,
  ScreenContent,
  ScreenLayout,
} from '../../components/layout';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { ScreenProps } from '../../types/navigation';

const COLLAGE_MIN_HEIGHT = 128;

const STEPS = [
  { key: 'pick', icon: Shirt },
  { key: 'try', icon: House },
  { key: 'pay', icon: Heart },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();

  return (
    <ScreenLayout
      header={
        <HeaderBar>
          <Logo hasWordmark />
        </HeaderBar>
      }
      footer={
        <ActionBar hasDivider={false}>
          <Button
            label={t('auth.welcome.action')}
            onPress={() => navigation.navigate('Phone')}
            testID="welcome-continue"
          />
        </ActionBar>
      }
      testID="welcome-screen"
    >
      <ScreenContent gap="xxl" paddingTop="none">
        <LookCollage />
        <Stack gap="lg">
          <Text role="heading" variant="display">
            {t('auth.welcome.title')}
          </Text>
          <Stack gap="md" paddingBottom="xs">
            {STEPS.map(({ key, icon }) => (
              <Row key={key} accessible gap="md">
                <IconTile icon={icon} />
                <TextBlock
                  title={t(`auth.welcome.${key}.title`)}
                  subtitle={!isShortWindow && t(`auth.welcome.${key}.message`)}
                />
              </Row>
            ))}
          </Stack>
        </Stack>
      </ScreenContent>
    </ScreenLayout>
  );
}

/** Takes the height that the text leaves free. */
function LookCollage() {
  return (
    <Row flex={1} gap="sm" align="stretch" style={styles.collage}>
      <ImageTile source={images.welcomeLehenga} flex={7} padding="xs" />
      <Stack flex={4} gap="sm">
        <ImageTile source={images.welcomeSherwani} flex={1} />
        <ImageTile source={images.welcomeDungarees} flex={1} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  collage: { minHeight: COLLAGE_MIN_HEIGHT },
});
