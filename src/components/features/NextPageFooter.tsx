import { useTranslation } from 'react-i18next';

import { Button, Stack } from '../design-system';
import { QueryFallback, Spinner } from '../feedback';

/** The result of an infinite query hook. */
export interface PagedQuery {
  error?: unknown;
  hasNextPage: boolean;
  isError: boolean;
  isFetching: boolean;
  requestId?: string;
  fetchNextPage(): unknown;
}

/** For a list's `onEndReached`. After a failure, only the footer's button repeats the request. */
export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) {
    query.fetchNextPage();
  }
}

/** Ends a paged list with a spinner, a retry or a button. Renders nothing after the last page. */
export function NextPageFooter({ query }: { query: PagedQuery }) {
  const { t } = useTranslation();

  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Stack paddingVertical="lg" testID="next-page-footer">
      {query.isFetching || query.isError ? (
        <QueryFallback
          isInline
          query={{ ...query, refetch: query.fetchNextPage }}
          skeleton={<Spinner isCompact />}
        />
      ) : (
        <Button
          label={t('catalog.showMore')}
          variant="subtle"
          isCompact
          onPress={query.fetchNextPage}
        />
      )}
    </Stack>
  );
}
