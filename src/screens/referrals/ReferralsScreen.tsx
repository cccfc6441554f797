import { FlashList } from '@shopify/flash-list';
import Share2 from 'lucide-react-native/icons/share-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Divider,
  IconTile,
  ListRow,
  SectionHeader,
  Stack,
} from '../../components/design-system';
import {
  loadNextPage,
  NextPageFooter,
} from '../../components/features/NextPageFooter';
import {
  type QueryResult,
  QueryView,
  SkeletonRows,
} from '../../components/feedback';
import {
  ActionBar,
  ScreenContent,
  ScreenLayout,
  useScreenScrollProps,
} from '../../components/layout';
import { useDependencies } from '../../context/DependenciesContext';
import { useSnackbar } from '../../hooks/useSnackbar';
import {
  api,
  flattenPages,
  type ShopResponse,
  useGetProfileQuery,
  useGetShopQuery,
} from '../../store/api';
import { formatInteger } from '../../utils/money';
import { ReferralCodeCard, ReferralCodeCardSkeleton } from './ReferralCodeCard';
import { ReferralRow } from './ReferralRow';

export function ReferralsScreen() {
  const { t } = useTranslation();
  const shopQuery = useGetShopQuery();
  const { data: profile } = useGetProfileQuery();
  // Starts the request here, so that it does not wait for the shop's response.
  api.endpoints.listReferralPages.useInfiniteQuerySubscription(undefined, {
    refetchOnMountOrArgChange: true,
  });

  return (
    <ScreenLayout title={t('referrals.title')} testID="referrals-screen">
      <QueryView
        query={shopQuery}
        skeleton={
          <ScreenContent gap="xxl">
            <ReferralCodeCardSkeleton />
            <SkeletonRows />
          </ScreenContent>
        }
      >
        {shop =>
          profile && (
            <ReferralsContent code={profile.referral_code} shop={shop} />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}

interface ReferralsContentProps {
  code: string;
  shop: ShopResponse;
}

function ReferralsContent({ code, shop }: ReferralsContentProps) {
  const { t } = useTranslation();
  const { sharing } = useDependencies();
  const showSnackbar = useSnackbar();
  const query = api.useListReferralPagesInfiniteQuery();
  const scrollProps = useScreenScrollProps(query.refetch);
  const reward = t('referrals.reward', {
    coins: formatInteger(shop.referral_coins),
    gems: formatInteger(shop.referral_gems),
  });

  async function shareCode() {
    try {
      await sharing.shareText(
        t('referrals.shareMessage', { city: shop.city_name, code, reward }),
      );
    } catch {
      showSnackbar(t('referrals.shareFailed', { returnObjects: true }));
    }
  }

  return (
    <>
      <FlashList
        {...scrollProps}
        data={query.data ? flattenPages(query.data) : []}
        keyExtractor={referral => referral.id}
        renderItem={({ item }) => (
          <ReferralRow referral={item} reward={reward} />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Stack gap="xxl" paddingBottom="xs">
            <ReferralCodeCard code={code} reward={reward} />
            <SectionHeader title={t('referrals.list.title')} />
          </Stack>
        }
        ListEmptyComponent={<ListPlaceholder query={query} />}
        ListFooterComponent={<NextPageFooter query={query} />}
        onEndReached={() => loadNextPage(query)}
        // Otherwise a new first referral scrolls the code out of view.
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <ActionBar>
        <Button
          label={t('referrals.share')}
          icon={Share2}
          onPress={shareCode}
          testID="referrals-share"
        />
      </ActionBar>
    </>
  );
}

/** The loading, failed or empty state of the list. The code above it stays usable in each. */
function ListPlaceholder({ query }: { query: QueryResult<unknown> }) {
  const { t } = useTranslation();

  return (
    <Stack paddingTop="sm">
      <QueryView
        query={query}
        skeleton={<SkeletonRows rowCount={2} />}
        errorTitle={t('referrals.list.loadFailed')}
        offlineMessage={t('referrals.list.offlineMessage')}
        isInline
      >
        {() => (
          <ListRow
            leading={<IconTile icon={UsersRound} />}
            title={t('referrals.list.empty.title')}
            subtitle={t('referrals.list.empty.message')}
            isCompact
          />
        )}
      </QueryView>
    </Stack>
  );
}
