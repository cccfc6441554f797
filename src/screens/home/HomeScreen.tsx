import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildSwitcherSheet } from '../../components/features/ChildSwitcherSheet';
import { OpenTrialCard } from '../../components/features/OpenTrialCard';
import { SizeSuggestionCard } from '../../components/features/SizeSuggestionCard';
import { OfflineBanner, QueryView } from '../../components/feedback';
import { ScreenContent, ScreenLayout } from '../../components/layout';
import { useActiveChild } from '../../hooks/useActiveChild';
import {
  api,
  useListChildrenQuery,
  useListOccasionsQuery,
  useListOffersQuery,
  type ChildResponse,
} from '../../store/api';
import { ActiveChildHeader } from './ActiveChildHeader';
import { NoChildrenPrompt } from './NoChildrenPrompt';
import { OccasionGrid, OccasionGridSkeleton } from './OccasionGrid';
import { OfferStrip, OfferStripSkeleton } from './OfferStrip';

export function HomeScreen() {
  const { t } = useTranslation();
  const child = useActiveChild();
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);

  return (
    <ScreenLayout
      header={
        <ActiveChildHeader
          child={child}
          onChildPress={() => setIsSwitcherVisible(true)}
        />
      }
      testID="home-screen"
    >
      <OfflineBanner isPinned detail={child && t('catalog.savedLooks')} />
      <HomeContent child={child} />
      <ChildSwitcherSheet
        isVisible={isSwitcherVisible}
        onClose={() => setIsSwitcherVisible(false)}
      />
    </ScreenLayout>
  );
}

function HomeContent({ child }: { child: ChildResponse | undefined }) {
  // Every query starts here, so that none waits for the response that mounts its component.
  const childrenQuery = useListChildrenQuery();
  const occasionsQuery = useListOccasionsQuery();
  const offersQuery = useListOffersQuery();
  const bookingsQuery = api.useListBookingPagesInfiniteQuery();

  function refreshHome() {
    return Promise.all([
      childrenQuery.refetch(),
      occasionsQuery.refetch(),
      offersQuery.refetch(),
      bookingsQuery.refetch(),
    ]);
  }

  if (!child) {
    return (
      <QueryView query={childrenQuery} skeleton={<HomeSkeleton />}>
        {() => <NoChildrenPrompt onRefresh={refreshHome} />}
      </QueryView>
    );
  }
  return (
    <QueryView query={occasionsQuery} skeleton={<HomeSkeleton />}>
      {({ items: occasions }) => (
        <ScreenContent gap="md" onRefresh={refreshHome} testID="home-content">
          <OpenTrialCard />
          <SizeSuggestionCard key={child.id} child={child} />
          {offersQuery.isLoading ? (
            <OfferStripSkeleton />
          ) : (
            <OfferStrip offers={offersQuery.data?.items ?? []} />
          )}
          <OccasionGrid occasions={occasions} />
        </ScreenContent>
      )}
    </QueryView>
  );
}

function HomeSkeleton() {
  return (
    <ScreenContent gap="md" testID="home-skeleton">
      <OfferStripSkeleton />
      <OccasionGridSkeleton />
    </ScreenContent>
  );
}
