import { useTranslation } from 'react-i18next';

import { useListChildrenQuery } from '../../store/api';

export function useChildName(): (childId: string) => string {
  const { t } = useTranslation();
  const children = useListChildrenQuery().data?.items;
  // The bag can be newer than the list when another phone has just added a child.
  return childId =>
    children?.find(({ id }) => id === childId)?.name ?? t('bag.unknownChild');
}
