import Baby from 'lucide-react-native/icons/baby';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import {
  IconTile,
  ListRow,
  SectionHeader,
  Stack,
} from '../../components/design-system';
import {
  ScreenContent,
  ScreenHeading,
  ScreenLayout,
} from '../../components/layout';
import { DeleteAccountActions } from './DeleteAccountActions';

const ICON_BY_CATEGORY = {
  profile: UserRound,
  children: Baby,
  activity: ShoppingBag,
  invoices: FileText,
  phoneHash: Lock,
};

export function DeleteAccountScreen() {
  const { t } = useTranslation();

  return (
    <ScreenLayout
      footer={<DeleteAccountActions />}
      testID="delete-account-screen"
    >
      <ScreenContent gap="xl">
        <ScreenHeading
          title={t('account.deletion.title')}
          subtitle={t('account.deletion.subtitle')}
        />
        <DataCategoryList
          title={t('account.deletion.erasedTitle')}
          categories={['profile', 'children', 'activity']}
        />
        <DataCategoryList
          title={t('account.deletion.retainedTitle')}
          categories={['invoices', 'phoneHash']}
        />
      </ScreenContent>
    </ScreenLayout>
  );
}

interface DataCategoryListProps {
  title: string;
  categories: (keyof typeof ICON_BY_CATEGORY)[];
}

function DataCategoryList({ title, categories }: DataCategoryListProps) {
  const { t } = useTranslation();

  return (
    <Stack gap="md">
      <SectionHeader title={title} />
      <Stack gap="lg">
        {categories.map(category => (
          <ListRow
            key={category}
            leading={<IconTile icon={ICON_BY_CATEGORY[category]} />}
            title={t(`account.deletion.categories.${category}.title`)}
            subtitle={t(`account.deletion.categories.${category}.detail`)}
            isCompact
          />
        ))}
      </Stack>
    </Stack>
  );
}
