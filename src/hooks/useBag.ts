import { useGetBagQuery } from '../store/api';

export function useBagCount(): number {
  return useGetBagQuery(undefined, {
    selectFromResult: ({ data }) => ({ itemCount: data?.items.length ?? 0 }),
  }).itemCount;
}
