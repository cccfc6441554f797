import { useRef, useState } from 'react';

import type { PaymentRequestResponse } from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import { getErrorCode } from '../../utils/errors';
import { lookUpPaymentRequest } from './lookUpPaymentRequest';

/** A Potli QR holds only the id of a payment request. */
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export type QrLookup =
  | { status: 'idle' | 'loading' | 'unknown_qr' }
  | { status: 'failed'; error: unknown; retryLookup: () => void };

/** Turns the camera's stream of detections into one lookup for each QR. */
export function useQrLookup(
  onFound: (paymentRequest: PaymentRequestResponse) => void,
) {
  const dispatch = useAppDispatch();
  const [lookup, setLookup] = useState<QrLookup>({ status: 'idle' });
  // Refs, because the camera can report several frames between two renders.
  const lastQrText = useRef<string>(undefined);
  const isScanningPaused = useRef(false);

  async function lookUpRequest(requestId: string) {
    isScanningPaused.current = true;
    setLookup({ status: 'loading' });
    try {
      onFound(await dispatch(lookUpPaymentRequest({ requestId })));
    } catch (error) {
      isScanningPaused.current = false;
      const retryLookup = () => lookUpRequest(requestId);
      setLookup(
        getErrorCode(error) === 'not_found'
          ? { status: 'unknown_qr' }
          : { status: 'failed', error, retryLookup },
      );
    }
  }

  function handleScan(qrText: string) {
    if (isScanningPaused.current || qrText === lastQrText.current) {
      return;
    }
    lastQrText.current = qrText;
    if (UUID_PATTERN.test(qrText)) {
      lookUpRequest(qrText);
    } else {
      setLookup({ status: 'unknown_qr' });
    }
  }

  return { handleScan, lookup };
}
