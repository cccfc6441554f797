import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import {
  Avatar,
  Button,
  Card,
  InfoCard,
  ListRow,
  Text,
} from '../../components/design-system';
import {
  EmptyState,
  OfflineBanner,
  QueryView,
  Skeleton,
} from '../../components/feedback';
import {
  ActionBar,
  ScreenContent,
  ScreenLayout,
} from '../../components/layout';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useListChildrenQuery, type ChildResponse } from '../../store/api';
import type { ScreenProps } from '../../types/navigation';
import { formatChildDetails } from '../../utils/children';

const SKELETON_CARD_HEIGHT = 88;

export function ChildrenScreen({ navigation }: ScreenProps<'Children'>) {
  const { t } = useTranslation();
  const query = useListChildrenQuery();
  const addAction = {
    label: t('children.add'),
    icon: Plus,
    onPress: () => navigation.navigate('ChildForm'),
    testID: 'children-add',
  };

  return (
    <ScreenLayout title={t('children.title')} testID="children-screen">
      <QueryView
        query={query}
        skeleton={<ChildrenSkeleton />}
        errorTitle={t('children.loadFailed')}
      >
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              {...t('children.empty', { returnObjects: true })}
              image={images.emptyChildren}
              action={addAction}
            />
          ) : (
            <>
              <ScreenContent gap="md" onRefresh={query.refetch}>
                <OfflineBanner />
                {items.map(child => (
                  <ChildCard key={child.id} child={child} />
                ))}
                <InfoCard
                  {...t('children.tip', { returnObjects: true })}
                  image={images.emptyChildren}
                />
              </ScreenContent>
              <ActionBar>
                <Button {...addAction} />
              </ActionBar>
            </>
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}

function ChildCard({ child }: { child: ChildResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isActive = useActiveChild()?.id === child.id;
  const details = formatChildDetails(child);

  return (
    <Card
      variant="outlined"
      aria-label={t('children.editLabel', { name: child.name, details })}
      onPress={() => navigation.navigate('ChildForm', { childId: child.id })}
      testID="children-card"
    >
      <ListRow
        isCompact
        leading={
          <Avatar
            name={child.name}
            size="lg"
            tone={isActive ? 'accent' : 'neutral'}
          />
        }
        title={child.name}
        titleVariant="heading"
        subtitle={details}
        trailing={
          <Text variant="label" color="accent">
            {t('common.edit')}
          </Text>
        }
      />
    </Card>
  );
}

function ChildrenSkeleton() {
  return (
    <ScreenContent gap="md">
      <Skeleton height={SKELETON_CARD_HEIGHT} radius="card" />
      <Skeleton height={SKELETON_CARD_HEIGHT} radius="card" />
    </ScreenContent>
  );
}
