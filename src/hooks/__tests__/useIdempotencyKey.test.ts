import { renderHook } from '@testing-library/react-native';

import { useIdempotencyKey } from '../useIdempotencyKey';

it('returns the same key for a retry', () => {
  const { result, rerender } = renderHook(useIdempotencyKey);
  const firstKey = result.current.getKey({ slot_id: 'slot-1' });

  rerender(undefined);

  expect(result.current.getKey({ slot_id: 'slot-1' })).toBe(firstKey);
});

it('returns a new key for a different request', () => {
  const { getKey } = renderHook(useIdempotencyKey).result.current;

  expect(getKey({ slot_id: 'slot-1' })).not.toBe(getKey({ slot_id: 'slot-2' }));
});

it('returns a new key after a reset', () => {
  const { getKey, resetKey } = renderHook(useIdempotencyKey).result.current;
  const firstKey = getKey({ slot_id: 'slot-1' });

  resetKey();

  expect(getKey({ slot_id: 'slot-1' })).not.toBe(firstKey);
});
