import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PaymentRequestResponse } from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import { getErrorCode, getErrorText, isOfflineError } from '../../utils/errors';
import { lookUpPaymentRequest } from './lookUpPaymentRequest';
import { normalizeShortCode } from './shortCode';

export type ShortCodeForm = ReturnType<typeof useShortCodeForm>;

export function useShortCodeForm(
  riderName: string,
  onFound: (paymentRequest: PaymentRequestResponse) => void,
) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { code: '' },
  });

  function getLookupErrorText(error: unknown): string {
    switch (getErrorCode(error)) {
      case 'not_found':
        return t('payment.code.unknown');
      case 'payment_request_expired':
        return t('payment.code.expired', { rider: riderName });
      default:
        return getErrorText(error);
    }
  }

  const submitCode = handleSubmit(async values => {
    const code = normalizeShortCode(values.code);
    try {
      onFound(await dispatch(lookUpPaymentRequest({ code })));
    } catch (error) {
      // The offline state replaces the form, and would be out of date when the form returns.
      if (!isOfflineError(error)) {
        setError('code', { message: getLookupErrorText(error) });
      }
    }
  });

  return {
    control,
    isSubmitting: formState.isSubmitting,
    focusCode: () => setFocus('code'),
    submitCode,
  };
}
