import { useTranslation } from 'react-i18next';

import { Avatar, SectionHeader, Stack } from '../../components/design-system';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useListChildrenQuery, type BagItemResponse } from '../../store/api';
import { BagItemRow } from './BagItemRow';
import { useChildName } from './useChildName';

/** One group for each child with items. Their order is that of the children, so an edit never moves a group. */
export function BagGroups({ items }: { items: BagItemResponse[] }) {
  const children = useListChildrenQuery().data?.items ?? [];
  const childIds = new Set([
    ...children.map(child => child.id),
    ...items.map(item => item.child_id),
  ]);

  return [...childIds].map(childId => (
    <BagGroup
      key={childId}
      childId={childId}
      items={items.filter(item => item.child_id === childId)}
    />
  ));
}

interface BagGroupProps {
  childId: string;
  items: BagItemResponse[];
}

function BagGroup({ childId, items }: BagGroupProps) {
  const { t } = useTranslation();
  const getChildName = useChildName();
  const isActive = useActiveChild()?.id === childId;
  const name = getChildName(childId);

  if (items.length === 0) {
    return null;
  }
  return (
    <Stack gap="xs" paddingTop="xxs" testID="bag-group">
      <SectionHeader
        title={name}
        leading={
          <Avatar
            name={name}
            size="xs"
            tone={isActive ? 'accent' : 'neutral'}
          />
        }
        detail={t('common.pieceCount', { count: items.length })}
      />
      <Stack>
        {items.map(item => (
          <BagItemRow key={item.piece_id} item={item} />
        ))}
      </Stack>
    </Stack>
  );
}
