import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  IconButton,
  ListRow,
  Stack,
} from '../../components/design-system';
import { BalanceTiles } from '../../components/features/BalanceTiles';
import { OfflineBanner } from '../../components/feedback';
import { ScreenContent, ScreenLayout } from '../../components/layout';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { type ProfileResponse, useGetProfileQuery } from '../../store/api';
import { formatPhone } from '../../utils/phone';
import { AccountMenu } from './AccountMenu';

export function YouScreen() {
  const { t } = useTranslation();
  const profileQuery = useGetProfileQuery();
  const { data: profile, refetch } = profileQuery;

  // A friend's payment changes the balances without any action on this phone.
  useRefetchOnFocus(profileQuery);

  return (
    <ScreenLayout
      variant="tab"
      title={t('common.tabs.you')}
      testID="you-screen"
    >
      <OfflineBanner isPinned />
      <ScreenContent gap="md" paddingTop="xs" onRefresh={refetch}>
        {profile && <ProfileSummary profile={profile} />}
        <AccountMenu />
      </ScreenContent>
    </ScreenLayout>
  );
}

function ProfileSummary({ profile }: { profile: ProfileResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Stack gap="xl">
      <ListRow
        leading={<Avatar name={profile.name} size="lg" tone="accent" />}
        title={profile.name}
        titleVariant="heading"
        subtitle={formatPhone(profile.phone)}
        trailing={
          <IconButton
            icon={Pencil}
            label={t('account.profile.edit')}
            variant="plain"
            onPress={() => navigation.navigate('EditProfile')}
            testID="you-edit-name"
          />
        }
        isCompact
      />
      <BalanceTiles
        coins={profile.coins}
        gems={profile.gems}
        onPress={() => navigation.navigate('Rewards')}
      />
    </Stack>
  );
}
