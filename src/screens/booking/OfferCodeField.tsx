import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import {
  Chip,
  Stack,
  TextButton,
  TextField,
} from '../../components/design-system';
import { Spinner } from '../../components/feedback';
import { HorizontalScroll } from '../../components/layout';
import { limits, useListOffersQuery } from '../../store/api';
import { getErrorText, isOfferError } from '../../utils/errors';
import { formatPaise } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import type { OfferCodeInput } from './useOfferCode';

interface OfferCodeFieldProps {
  input: OfferCodeInput;
  /** The booking request's refusal of the code. */
  refusal: unknown;
  onChange: () => void;
}

export function OfferCodeField({
  input,
  refusal,
  onChange,
}: OfferCodeFieldProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const activeOffers = useListOffersQuery().data?.items ?? [];
  const { offer } = input;
  const error = refusal ?? input.error;

  useEffect(() => {
    // The focus scrolls the field and its message into view.
    if (refusal) {
      inputRef.current?.focus();
    }
  }, [refusal]);

  function changeText(text: string) {
    input.setText(text);
    onChange();
  }

  function applyCode() {
    if (input.code === '') {
      inputRef.current?.focus();
      return;
    }
    Keyboard.dismiss();
    input.applyCode(input.code);
  }

  const button =
    offer || isOfferError(error) ? (
      <TextButton
        label={t('common.remove')}
        aria-label={t('booking.offer.removeLabel')}
        onPress={() => changeText('')}
      />
    ) : (
      <TextButton label={t('booking.offer.apply')} onPress={applyCode} />
    );

  return (
    <Stack gap="sm">
      <TextField
        ref={inputRef}
        label={t('booking.offer.label')}
        isOptional
        placeholder={t('booking.offer.placeholder')}
        value={input.text}
        onChangeText={changeText}
        success={
          offer &&
          t('booking.offer.applied', {
            percent: offer.percent,
            maxAmount: formatPaise(offer.max_off_paise),
          })
        }
        error={error ? getErrorText(error) : undefined}
        trailing={input.isChecking ? <Spinner isCompact /> : button}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={limits.BookingRequest.offer_code}
        returnKeyType="done"
        onSubmitEditing={() => input.applyCode(input.code)}
        testID="booking-offer-code"
      />
      {input.text === '' && activeOffers.length > 0 && (
        <HorizontalScroll keyboardShouldPersistTaps="handled">
          {activeOffers.map(({ code, percent }) => (
            <Chip
              key={code}
              icon={TicketPercent}
              label={joinDetails(
                code,
                t('booking.offer.percentOff', { percent }),
              )}
              onPress={() => input.applyCode(code)}
            />
          ))}
        </HorizontalScroll>
      )}
    </Stack>
  );
}
