import { useTranslation } from 'react-i18next';

import { Stack } from '../../components/design-system';
import { NextPageFooter } from '../../components/features/NextPageFooter';
import {
  QueryFallback,
  QueryView,
  SkeletonRows,
  Spinner,
} from '../../components/feedback';
import { ScreenContent, ScreenLayout } from '../../components/layout';
import { api, flattenPages, useGetShopQuery } from '../../store/api';
import type { ScreenProps } from '../../types/navigation';
import { ContactRow } from './ContactRow';
import { FaqList } from './FaqList';
import { MessageCard } from './MessageCard';
import { MessageForm } from './MessageForm';

/** The rest of the message field, its error and the send button. */
const FORM_CARET_CLEARANCE = 148;

export function HelpScreen({ route }: ScreenProps<'Help'>) {
  const { t } = useTranslation();

  return (
    <ScreenLayout title={t('help.title')} testID="help-screen">
      <HelpContent bookingId={route.params?.bookingId} />
    </ScreenLayout>
  );
}

interface HelpContentProps {
  /** A parent who comes from a booking has a specific question, so the form comes first. */
  bookingId: string | undefined;
}

function HelpContent({ bookingId }: HelpContentProps) {
  const { t } = useTranslation();
  const shopQuery = useGetShopQuery();
  const messagesQuery = api.useListHelpMessagePagesInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const shop = shopQuery.data;

  if (!shop) {
    return (
      <QueryFallback
        query={shopQuery}
        skeleton={
          <ScreenContent>
            <SkeletonRows />
          </ScreenContent>
        }
      />
    );
  }
  return (
    <ScreenContent
      gap="md"
      caretClearance={FORM_CARET_CLEARANCE}
      onRefresh={messagesQuery.refetch}
    >
      {!bookingId && <FaqList shop={shop} />}
      <MessageForm bookingId={bookingId} />
      <QueryView
        query={messagesQuery}
        skeleton={<Spinner isCompact />}
        errorTitle={t('help.messages.loadFailed')}
        offlineMessage={t('help.messages.offlineMessage')}
        isInline
      >
        {pages =>
          flattenPages(pages).map(message => (
            <MessageCard key={message.id} message={message} />
          ))
        }
      </QueryView>
      <NextPageFooter query={messagesQuery} />
      {bookingId && (
        <Stack paddingTop="sm">
          <FaqList shop={shop} />
        </Stack>
      )}
      <ContactRow email={shop.support_email} />
    </ScreenContent>
  );
}
