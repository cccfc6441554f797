import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import { Stack } from '../../components/design-system';
import { ChildSwitcherSheet } from '../../components/features/ChildSwitcherSheet';
import { EmptyState, QueryView } from '../../components/feedback';
import { ScreenLayout } from '../../components/layout';
import { useActiveChild } from '../../hooks/useActiveChild';
import {
  useListChildrenQuery,
  useListOccasionsQuery,
  type ChildResponse,
  type OccasionId,
} from '../../store/api';
import type { ScreenProps } from '../../types/navigation';
import { getFirstName } from '../../utils/text';
import { BagButton } from './BagButton';
import { LookGrid, LookGridSkeleton, SavedLooksBanner } from './LookGrid';
import { MissingShoeSizeSheet } from './MissingShoeSizeSheet';
import { OccasionTabs } from './OccasionTabs';

/** The size that the occasion's looks are matched to, or null if the child has none yet. */
function getMatchedSize(
  child: ChildResponse,
  occasionId: OccasionId,
): string | null {
  return occasionId === 'footwear' ? child.shoe_size : child.size_code;
}

export function OccasionScreen({ navigation, route }: ScreenProps<'Occasion'>) {
  const { occasionId } = route.params;
  const { t } = useTranslation();
  const child = useActiveChild();
  const occasions = useListOccasionsQuery().data?.items ?? [];
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);
  const showChildSwitcher = () => setIsSwitcherVisible(true);

  return (
    <ScreenLayout
      title={occasions.find(({ id }) => id === occasionId)?.title}
      caption={
        child &&
        t('catalog.forChild', {
          name: getFirstName(child.name),
          size: getMatchedSize(child, occasionId) ?? child.size_code,
        })
      }
      onTitlePress={showChildSwitcher}
      right={<BagButton />}
      testID="occasion-screen"
    >
      <Stack gap="sm" paddingHorizontal="gutter" paddingVertical="sm">
        {child && (
          <SavedLooksBanner childId={child.id} occasionId={occasionId} />
        )}
        <OccasionTabs
          occasions={occasions}
          selectedId={occasionId}
          onSelect={id => navigation.setParams({ occasionId: id })}
        />
      </Stack>
      {child ? (
        <OccasionContent
          // A new list for each selection starts at the top.
          key={`${child.id}/${occasionId}`}
          child={child}
          occasionId={occasionId}
          onChangeChild={showChildSwitcher}
        />
      ) : (
        <NoChildState />
      )}
      <ChildSwitcherSheet
        isVisible={isSwitcherVisible}
        onClose={() => setIsSwitcherVisible(false)}
      />
    </ScreenLayout>
  );
}

interface OccasionContentProps {
  child: ChildResponse;
  occasionId: OccasionId;
  onChangeChild: () => void;
}

function OccasionContent({
  child,
  occasionId,
  onChangeChild,
}: OccasionContentProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      {getMatchedSize(child, occasionId) === null ? (
        <EmptyState
          image={images.footwear}
          title={t('catalog.occasion.shoeSizePrompt.title', {
            name: getFirstName(child.name),
          })}
          message={t(`catalog.occasion.shoeSizePrompt.${child.gender}`)}
          action={{
            label: t('catalog.addShoeSize'),
            onPress: () => setIsSheetVisible(true),
          }}
        />
      ) : (
        <LookGrid
          childId={child.id}
          occasionId={occasionId}
          onChangeChild={onChangeChild}
        />
      )}
      <MissingShoeSizeSheet
        child={child}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

/** Another phone can delete the last child while this screen is open. */
function NoChildState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const childrenQuery = useListChildrenQuery();
  return (
    <QueryView query={childrenQuery} skeleton={<LookGridSkeleton />}>
      {() => (
        <EmptyState
          image={images.emptyChildren}
          title={t('home.noChildren.title')}
          message={t('home.noChildren.message')}
          action={{
            label: t('catalog.switcher.addChild'),
            onPress: () => navigation.navigate('ChildForm'),
          }}
        />
      )}
    </QueryView>
  );
}
