import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import {
  useRequestProgress,
  type RequestState,
} from '../../hooks/useRequestProgress';
import { describeError } from '../../utils/errors';
import { Button, Stack, Text } from '../design-system';
import { Spinner } from '../feedback';

/** The result of an infinite query hook. */
export interface PagedQuery extends RequestState {
  error?: unknown;
  hasNextPage: boolean;
  isError: boolean;
  fetchNextPage(): unknown;
}

/** For a list's `onEndReached`. After a failure, only the footer's button repeats the request. */
export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) {
    query.fetchNextPage();
  }
}

/** Ends a paged list with a spinner or a button. Renders nothing after the last page. */
export function NextPageFooter({ query }: { query: PagedQuery }) {
  const { error, hasNextPage, isError, isFetching } = query;
  const { t } = useTranslation();
  const { isSlow, abortRequest } = useRequestProgress(query);
  const canRetry = isError || isSlow;

  async function restartRequest() {
    await abortRequest();
    query.fetchNextPage();
  }

  if (!hasNextPage) {
    return null;
  }
  return (
    <Stack
      gap="md"
      align="center"
      paddingVertical="lg"
      testID="next-page-footer"
    >
      {isFetching && <Spinner isCompact />}
      {canRetry && (
        <Text role="alert" variant="small" color="textSecondary" align="center">
          {isSlow ? t('common.slow.title') : describeError(error).title}
        </Text>
      )}
      {(canRetry || !isFetching) && (
        <Button
          label={canRetry ? t('common.tryAgain') : t('catalog.showMore')}
          icon={canRetry ? RefreshCw : undefined}
          variant="subtle"
          isCompact
          onPress={restartRequest}
        />
      )}
    </Stack>
  );
}
