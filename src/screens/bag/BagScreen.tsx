import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import {
  ProgressBar,
  RichText,
  Stack,
  Text,
} from '../../components/design-system';
import { EmptyState, QueryView, SkeletonRows } from '../../components/feedback';
import { ScreenContent, ScreenLayout } from '../../components/layout';
import { useBag } from '../../hooks/useBag';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useListChildrenQuery, type BagResponse } from '../../store/api';
import { BagGroups } from './BagGroups';
import { BagNotices, OpenTrialBanner } from './BagNotices';
import { BookTrialBar } from './BookTrialBar';

/** Stock and other phones change the bag, so an older one is fetched again when the tab opens. */
const MAX_BAG_AGE_MS = 10_000;

export function BagScreen() {
  const { t } = useTranslation();
  const bagQuery = useBag();
  const childrenQuery = useListChildrenQuery();
  const bag = bagQuery.currentData;
  useRefetchOnFocus(bagQuery, MAX_BAG_AGE_MS);

  function refreshBag() {
    return Promise.all([bagQuery.refetch(), childrenQuery.refetch()]);
  }

  return (
    <ScreenLayout
      variant="tab"
      title={t('bag.title')}
      right={bag && <BagCount bag={bag} />}
      testID="bag-screen"
    >
      <QueryView
        query={bagQuery}
        errorTitle={t('bag.loadFailed')}
        skeleton={
          <ScreenContent>
            <SkeletonRows rowCount={4} />
          </ScreenContent>
        }
      >
        {({ items, max_items: maxItems }) => (
          <>
            <Stack paddingHorizontal="gutter">
              <ProgressBar
                label={t('bag.progressLabel')}
                value={items.length}
                total={maxItems}
              />
            </Stack>
            {items.length === 0 ? (
              <EmptyBag maxItems={maxItems} />
            ) : (
              <ScreenContent
                gap="md"
                onRefresh={refreshBag}
                testID="bag-content"
              >
                <BagNotices />
                <OpenTrialBanner />
                <BagGroups items={items} />
              </ScreenContent>
            )}
            <BookTrialBar items={items} />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

function BagCount({ bag }: { bag: BagResponse }) {
  return (
    <Text color="textSecondary" testID="bag-count">
      <RichText
        i18nKey="common.countOfTotal"
        values={{ value: bag.items.length, total: bag.max_items }}
      />
    </Text>
  );
}

function EmptyBag({ maxItems }: { maxItems: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Stack gap="md" paddingHorizontal="gutter" paddingTop="md">
        <BagNotices />
      </Stack>
      <EmptyState
        image={images.emptyBag}
        title={t('bag.empty.title')}
        message={t('bag.empty.message', { maxItems })}
        action={{
          label: t('bag.empty.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
        }}
      />
    </>
  );
}
