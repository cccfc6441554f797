import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { images } from '../../assets/images';
import { Row } from '../../components/design-system';
import {
  loadNextPage,
  NextPageFooter,
} from '../../components/features/NextPageFooter';
import {
  EmptyState,
  OfflineBanner,
  QueryView,
} from '../../components/feedback';
import { useScreenScrollProps } from '../../components/layout';
import { api, flattenPages, type OccasionId } from '../../store/api';
import { spacing } from '../../theme';
import { CARD_SIDE_PADDING, LookCard, LookCardSkeleton } from './LookCard';

const SKELETON_CARD_COUNT = 6;

interface LookFilter {
  childId: string;
  occasionId: OccasionId;
}

interface LookGridProps extends LookFilter {
  onChangeChild: () => void;
}

export function LookGrid({
  childId,
  occasionId,
  onChangeChild,
}: LookGridProps) {
  const { t } = useTranslation();
  const query = api.useListLookPagesInfiniteQuery({
    occasion: occasionId,
    child: childId,
  });
  // A pull starts at the top, so it need not fetch every loaded page in turn.
  const scrollProps = useScreenScrollProps(() =>
    query.refetch({ refetchCachedPages: false }),
  );

  return (
    <QueryView
      query={query}
      skeleton={<LookGridSkeleton />}
      errorTitle={t('catalog.occasion.loadFailed')}
      errorMessage={t('catalog.occasion.loadFailedMessage')}
      offlineMessage={t('catalog.occasion.offlineMessage')}
    >
      {data => {
        const looks = flattenPages(data);
        if (looks.length === 0) {
          return (
            <EmptyState
              image={images.emptyLooks}
              title={t('catalog.occasion.empty.title')}
              message={t('catalog.occasion.empty.message')}
              action={{
                label: t('catalog.occasion.empty.action'),
                onPress: onChangeChild,
              }}
            />
          );
        }
        return (
          <FlashList
            {...scrollProps}
            data={looks}
            numColumns={2}
            keyExtractor={look => look.id}
            renderItem={({ item }) => (
              <LookCard look={item} childId={childId} />
            )}
            // By default, a look that a refresh adds at the top would be scrolled out of view.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => loadNextPage(query)}
            onEndReachedThreshold={1.5}
            ListFooterComponent={<NextPageFooter query={query} />}
            contentContainerStyle={[
              scrollProps.contentContainerStyle,
              styles.grid,
            ]}
            testID="look-grid"
          />
        );
      }}
    </QueryView>
  );
}

/** The offline banner, which mentions saved looks only if there are any. */
export function SavedLooksBanner({ childId, occasionId }: LookFilter) {
  const { t } = useTranslation();
  const { currentData } = api.endpoints.listLookPages.useInfiniteQueryState({
    occasion: occasionId,
    child: childId,
  });
  return <OfflineBanner detail={currentData && t('catalog.savedLooks')} />;
}

export function LookGridSkeleton() {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      canWrap
      flex={1}
      testID="look-grid-skeleton"
      style={[styles.grid, styles.clipped]}
    >
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <LookCardSkeleton key={index} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter - CARD_SIDE_PADDING,
  },
  clipped: { overflow: 'hidden' },
});
