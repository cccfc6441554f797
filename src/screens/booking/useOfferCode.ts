import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';

import { useGetBagOfferQuery } from '../../store/api';

export type OfferCodeInput = ReturnType<typeof useOfferCode>;

/** Applying a code only previews its terms. The booking request carries `code` either way. */
export function useOfferCode() {
  const [text, setText] = useState('');
  const [appliedCode, setAppliedCode] = useState('');
  const code = text.trim();
  const isApplied = code !== '' && code === appliedCode;
  const { currentData, error, isFetching, refetch } = useGetBagOfferQuery(
    isApplied ? { code } : skipToken,
  );

  return {
    text,
    code,
    offer: error ? undefined : currentData,
    error: isApplied && !isFetching ? error : undefined,
    isChecking: isFetching && !currentData,
    setText,
    applyCode(newCode: string) {
      if (isApplied && newCode === code) {
        refetch();
      }
      setText(newCode);
      setAppliedCode(newCode);
    },
  };
}
