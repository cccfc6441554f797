import { useTranslation } from 'react-i18next';

import { SectionHeader, Stack } from '../../components/design-system';
import { BookingItemList } from '../../components/features/BookingItemList';
import type { BookingItemResponse } from '../../store/api';

interface PieceListProps {
  title: string;
  items: BookingItemResponse[];
}

/** The pieces to check against the contents of the rider's bag. */
export function PieceList({ title, items }: PieceListProps) {
  const { t } = useTranslation();

  return (
    <Stack gap="tight" paddingTop="xs" testID="rider-piece-list">
      <SectionHeader
        title={title}
        detail={t('common.pieceCount', { count: items.length })}
      />
      <BookingItemList
        items={items}
        getRowProps={item => ({
          subtitle:
            item.child_name &&
            t('rider.trial.forChild', { name: item.child_name }),
          value: item.size_code,
        })}
      />
    </Stack>
  );
}
