import { useTranslation } from 'react-i18next';

import { PieceRow, SectionHeader, Stack } from '../../components/design-system';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import type { BookingItemResponse } from '../../store/api';

interface PieceListProps {
  title: string;
  items: BookingItemResponse[];
}

/** The pieces to check against the contents of the rider's bag. */
export function PieceList({ title, items }: PieceListProps) {
  const { t } = useTranslation();
  const getMediaUrl = useMediaUrl();

  return (
    <Stack gap="tight" paddingTop="xs" testID="rider-piece-list">
      <SectionHeader
        title={title}
        detail={t('common.pieceCount', { count: items.length })}
      />
      <Stack>
        {items.map(item => (
          <PieceRow
            key={item.id}
            imageUrl={getMediaUrl(item.image)}
            title={item.name}
            subtitle={
              item.child_name &&
              t('rider.trial.forChild', { name: item.child_name })
            }
            value={item.size_code}
          />
        ))}
      </Stack>
    </Stack>
  );
}
