import { selectActiveChildId } from '../store/activeChild';
import { useListChildrenQuery, type ChildResponse } from '../store/api';
import { useAppSelector } from '../store/hooks';

/** The selected child, or else the first. Undefined while loading and when there are no children. */
export function useActiveChild(): ChildResponse | undefined {
  const activeChildId = useAppSelector(selectActiveChildId);
  return useListChildrenQuery(undefined, {
    selectFromResult: ({ data }) => ({
      child:
        data?.items.find(({ id }) => id === activeChildId) ?? data?.items[0],
    }),
  }).child;
}
