import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import {
  Divider,
  IconTile,
  ListRow,
  SectionHeader,
  Stack,
  Text,
} from '../../components/design-system';
import { BalanceTiles } from '../../components/features/BalanceTiles';
import {
  loadNextPage,
  NextPageFooter,
} from '../../components/features/NextPageFooter';
import { OfflineBanner, QueryFallback } from '../../components/feedback';
import { ScreenLayout, useScreenScrollProps } from '../../components/layout';
import {
  api,
  flattenPages,
  useListAddressesQuery,
  useListGiftsQuery,
} from '../../store/api';
import { GiftCatalog } from './GiftCatalog';
import { LedgerRow } from './LedgerRow';
import { RedemptionList } from './RedemptionList';
import { RewardsSkeleton } from './RewardsSkeleton';

/** Friends, other parents and the shop change these results without any action on this phone. */
const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

export function RewardsScreen() {
  const { t } = useTranslation();

  return (
    <ScreenLayout title={t('rewards.title')} testID="rewards-screen">
      <RewardsContent />
    </ScreenLayout>
  );
}

function RewardsContent() {
  const { t } = useTranslation();
  const ledgerQuery = api.useListRewardPagesInfiniteQuery(
    undefined,
    QUERY_OPTIONS,
  );
  const giftsQuery = useListGiftsQuery(undefined, QUERY_OPTIONS);
  const redemptionsQuery = api.useListRedemptionPagesInfiniteQuery(
    undefined,
    QUERY_OPTIONS,
  );
  const addressesQuery = useListAddressesQuery();
  const queries = [ledgerQuery, giftsQuery, redemptionsQuery, addressesQuery];
  const refetchQueries = () =>
    Promise.all(queries.map(query => query.refetch()));
  const scrollProps = useScreenScrollProps(refetchQueries);

  // The sections appear together, so that none moves when another loads.
  const queryWithoutData = queries.find(query => !query.data);
  const balances = ledgerQuery.data?.pages[0];
  if (queryWithoutData || !ledgerQuery.data || !giftsQuery.data || !balances) {
    return (
      <QueryFallback
        query={{
          ...(queryWithoutData ?? ledgerQuery),
          refetch: refetchQueries,
        }}
        skeleton={<RewardsSkeleton />}
        errorTitle={t('rewards.loadFailed')}
        offlineMessage={t('rewards.offlineMessage')}
      />
    );
  }

  return (
    <>
      <OfflineBanner isPinned />
      <FlashList
        {...scrollProps}
        data={flattenPages(ledgerQuery.data)}
        keyExtractor={entry => entry.id}
        renderItem={({ item }) => <LedgerRow entry={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Stack gap="xxl" paddingBottom="xs">
            <Stack gap="md">
              <BalanceTiles coins={balances.coins} gems={balances.gems} />
              <Text variant="small" color="textSecondary">
                {t('rewards.explanation')}
              </Text>
            </Stack>
            <GiftCatalog
              gifts={giftsQuery.data.items}
              gemBalance={balances.gems}
              latestRedemptionId={redemptionsQuery.data?.pages[0]?.items[0]?.id}
            />
            <RedemptionList />
            <SectionHeader title={t('rewards.ledger.title')} />
          </Stack>
        }
        ListEmptyComponent={EmptyLedgerRow}
        ListFooterComponent={<NextPageFooter query={ledgerQuery} />}
        onEndReached={() => loadNextPage(ledgerQuery)}
        // Otherwise a new first entry scrolls the balances out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        testID="rewards-list"
      />
    </>
  );
}

function EmptyLedgerRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<IconTile icon={UsersRound} />}
      title={t('rewards.ledger.empty.title')}
      subtitle={t('rewards.ledger.empty.message')}
      onPress={() => navigation.navigate('Referrals')}
    />
  );
}
