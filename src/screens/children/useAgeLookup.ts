import { skipToken } from '@reduxjs/toolkit/query/react';

import { useGetSizeForAgeQuery } from '../../store/api';
import { listFieldMessages } from '../../utils/errors';
import { validateDob } from './childFormValues';
import { parseDateText } from './dateText';

export interface AgeLookup {
  ageMonths?: number;
  usualSizeCode?: string;
  /** Why a fully typed date is not a valid date of birth. */
  dobError?: string;
}

/** Asks the server for the age and its usual size as soon as `dobText` is a complete date. */
export function useAgeLookup(dobText: string): AgeLookup {
  const dob = parseDateText(dobText);
  const validationError = dob && validateDob(dobText);
  const { currentData, error } = useGetSizeForAgeQuery(
    dob && !validationError ? { dob } : skipToken,
  );

  return {
    ageMonths: currentData?.age_months,
    usualSizeCode: currentData?.size_code,
    dobError: validationError ?? listFieldMessages(error)[0]?.message,
  };
}
