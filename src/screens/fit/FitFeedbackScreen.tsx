import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import { DividedList, Text } from '../../components/design-system';
import { SizeSuggestionCard } from '../../components/features/SizeSuggestionCard';
import {
  EmptyState,
  OfflineBanner,
  QueryView,
} from '../../components/feedback';
import { ScreenContent, ScreenLayout } from '../../components/layout';
import {
  type BookingItemResponse,
  useGetBookingQuery,
  useListChildrenQuery,
} from '../../store/api';
import type { ScreenProps } from '../../types/navigation';
import { FitFeedbackRow, FitFeedbackRowSkeleton } from './FitFeedbackRow';
import { type FitFeedback, useFitFeedback } from './useFitFeedback';

export function FitFeedbackScreen({ route }: ScreenProps<'FitFeedback'>) {
  const { bookingId } = route.params;
  const { t } = useTranslation();
  const bookingQuery = useGetBookingQuery({ bookingId });
  const feedback = useFitFeedback(bookingId);
  const fallbackProps = {
    skeleton: <FitFeedbackSkeleton />,
    errorTitle: t('fit.loadFailed'),
  };

  return (
    <ScreenLayout title={t('fit.title')} testID="fit-feedback-screen">
      <QueryView query={bookingQuery} {...fallbackProps}>
        {({ items }) => (
          <QueryView query={feedback.query} {...fallbackProps}>
            {() => (
              <ReturnedItemList
                items={items.filter(item => item.outcome === 'returned')}
                feedback={feedback}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

interface ReturnedItemListProps {
  items: BookingItemResponse[];
  feedback: FitFeedback;
}

function ReturnedItemList({ items, feedback }: ReturnedItemListProps) {
  const { t } = useTranslation();
  const { data: childList } = useListChildrenQuery();

  if (items.length === 0) {
    return (
      <EmptyState
        image={images.emptyLooks}
        title={t('fit.empty.title')}
        message={t('fit.empty.message')}
      />
    );
  }
  return (
    <>
      <OfflineBanner detail={t('fit.offlineDetail')} isPinned />
      <ScreenContent gap="sm">
        <Text color="textSecondary">{t('fit.introduction')}</Text>
        <DividedList>
          {items.map(item => (
            <FitFeedbackRow
              key={item.id}
              item={item}
              selectedReason={feedback.reasonByItemId.get(item.id)}
              onChange={reason => feedback.setReason(item, reason)}
            />
          ))}
        </DividedList>
        {childList?.items
          .filter(child => items.some(item => item.child_id === child.id))
          .map(child => (
            <SizeSuggestionCard key={child.id} child={child} />
          ))}
      </ScreenContent>
    </>
  );
}

function FitFeedbackSkeleton() {
  const { t } = useTranslation();

  return (
    <ScreenContent gap="sm">
      <Text color="textSecondary">{t('fit.introduction')}</Text>
      <FitFeedbackRowSkeleton />
      <FitFeedbackRowSkeleton />
      <FitFeedbackRowSkeleton />
    </ScreenContent>
  );
}
