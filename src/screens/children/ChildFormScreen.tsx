import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import { EmptyState, QueryView, Skeleton } from '../../components/feedback';
import { ScreenContent, ScreenLayout } from '../../components/layout';
import { useListChildrenQuery, type ChildResponse } from '../../store/api';
import { sizes } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { ChildForm } from './ChildForm';

export function ChildFormScreen({ route }: ScreenProps<'ChildForm'>) {
  const { t } = useTranslation();
  const childId = route.params?.childId;
  const childrenQuery = useListChildrenQuery();

  return (
    <ScreenLayout
      title={childId ? t('children.edit') : t('children.add')}
      testID="child-form-screen"
    >
      {childId ? (
        <QueryView
          query={childrenQuery}
          skeleton={<FormSkeleton />}
          errorTitle={t('children.loadFailed')}
        >
          {({ items }) => (
            <EditChildForm
              initialChild={items.find(({ id }) => id === childId)}
            />
          )}
        </QueryView>
      ) : (
        <ChildForm />
      )}
    </ScreenLayout>
  );
}

function EditChildForm({ initialChild }: { initialChild?: ChildResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Deleting removes the child from the list while the form is still on the screen.
  const [child] = useState(initialChild);

  if (child) {
    return <ChildForm child={child} />;
  }
  return (
    <EmptyState
      image={images.emptyChildren}
      title={t('children.notFound.title')}
      action={{
        label: t('children.notFound.action'),
        onPress: navigation.goBack,
      }}
    />
  );
}

function FormSkeleton() {
  return (
    <ScreenContent gap="xxxl">
      <Skeleton height={sizes.field} radius="control" />
      <Skeleton height={sizes.field} radius="control" />
      <Skeleton height={sizes.field} radius="control" />
    </ScreenContent>
  );
}
