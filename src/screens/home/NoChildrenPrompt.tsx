import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { images } from '../../assets/images';
import {
  Button,
  Card,
  ImageTile,
  Stack,
  Text,
} from '../../components/design-system';
import {
  ScreenContent,
  ScreenHeading,
  type RefreshHandler,
} from '../../components/layout';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useGetProfileQuery } from '../../store/api';
import { sizes, spacing } from '../../theme';
import { getFirstName } from '../../utils/text';

export function NoChildrenPrompt({ onRefresh }: { onRefresh: RefreshHandler }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const name = getFirstName(useGetProfileQuery().data?.name ?? '');

  return (
    <ScreenContent gap="xl" onRefresh={onRefresh} testID="home-no-children">
      <ScreenHeading title={t('home.greeting', { name })} />
      <Card
        padding={isShortWindow ? 'md' : 'xxl'}
        gap="sm"
        style={[styles.card, !isShortWindow && styles.bottomMargin]}
      >
        <Stack style={styles.artwork}>
          <ImageTile source={images.emptyChildren} flex={1} />
        </Stack>
        <Stack gap="sm" paddingBottom="lg">
          <Text role="heading" variant="title" align="center">
            {t('home.noChildren.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('home.noChildren.message')}
          </Text>
        </Stack>
        <Button
          label={t('catalog.switcher.addChild')}
          icon={Plus}
          onPress={() => navigation.navigate('ChildForm')}
          testID="home-add-child"
        />
      </Card>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  bottomMargin: { marginBottom: spacing.xl },
  // The artwork takes the free height, so that the button is visible on a small phone.
  artwork: { flexGrow: 1, minHeight: sizes.thumbnail.height },
});
