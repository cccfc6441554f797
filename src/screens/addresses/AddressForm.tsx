import { skipToken } from '@reduxjs/toolkit/query/react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import {
  Button,
  ButtonRow,
  FormTextField,
  Stack,
} from '../../components/design-system';
import { NotServedBanner } from '../../components/features/NotServedBanner';
import { DiscardChangesDialog, ErrorBanner } from '../../components/feedback';
import { ActionBar, ScreenContent } from '../../components/layout';
import { limits, useGetServiceabilityQuery } from '../../store/api';
import { DeleteAddressButton } from './DeleteAddressButton';
import { useAddressForm, type AddressFormOptions } from './useAddressForm';

const MAX_LENGTHS = limits.AddressRequest;
const PINCODE_PATTERN = /^[1-9]\d{5}$/;
const NEXT_KEY_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
};

/** Replaces `maxLength`, which would truncate a pasted "560 038" before its space is removed. */
function normalizePincode(text: string): string {
  return text.replace(/\D/g, '').slice(0, MAX_LENGTHS.pincode);
}

function requireText(message: string) {
  return { validate: (text: string) => text.trim() !== '' || message };
}

export function AddressForm(options: AddressFormOptions) {
  const { t } = useTranslation();
  const { form, guard, isSubmitting, error, submitForm } =
    useAddressForm(options);
  const { control, setFocus } = form;
  const pincode = useWatch({ control, name: 'pincode' });
  const { currentData: serviceability } = useGetServiceabilityQuery(
    PINCODE_PATTERN.test(pincode) ? { pincode } : skipToken,
  );
  const isOutsideServiceArea = serviceability?.is_serviceable === false;

  return (
    <>
      <ScreenContent>
        <Stack gap="sm">
          <FormTextField
            {...NEXT_KEY_PROPS}
            control={control}
            name="pincode"
            rules={{
              validate: text =>
                PINCODE_PATTERN.test(text) || t('errors.fields.invalidPincode'),
            }}
            formatText={normalizePincode}
            label={t('addresses.form.pincode')}
            placeholder={t('addresses.form.pincodePlaceholder')}
            hint={serviceability ? undefined : t('addresses.form.pincodeHint')}
            success={
              serviceability?.is_serviceable
                ? t('addresses.form.served')
                : undefined
            }
            autoComplete="postal-code"
            autoFocus={!options.addressId}
            inputMode="numeric"
            onSubmitEditing={() => setFocus('line1')}
            testID="address-pincode"
          />
          {isOutsideServiceArea && <NotServedBanner />}
        </Stack>
        <FormTextField
          {...NEXT_KEY_PROPS}
          control={control}
          name="line1"
          rules={requireText(t('addresses.form.line1Required'))}
          label={t('addresses.form.line1')}
          autoCapitalize="words"
          autoComplete="street-address"
          autoCorrect={false}
          maxLength={MAX_LENGTHS.line1}
          onSubmitEditing={() => setFocus('area')}
          testID="address-line1"
        />
        <FormTextField
          {...NEXT_KEY_PROPS}
          control={control}
          name="area"
          rules={requireText(t('addresses.form.areaRequired'))}
          label={t('addresses.form.area')}
          autoCapitalize="words"
          autoCorrect={false}
          textContentType="sublocality"
          maxLength={MAX_LENGTHS.area}
          onSubmitEditing={() => setFocus('landmark')}
          testID="address-area"
        />
        <FormTextField
          {...NEXT_KEY_PROPS}
          control={control}
          name="landmark"
          label={t('addresses.form.landmark')}
          isOptional
          placeholder={t('addresses.form.landmarkPlaceholder')}
          maxLength={MAX_LENGTHS.landmark}
          onSubmitEditing={() => setFocus('label')}
          testID="address-landmark"
        />
        <FormTextField
          control={control}
          name="label"
          rules={requireText(t('addresses.form.labelRequired'))}
          label={t('addresses.form.label')}
          placeholder={t('addresses.form.labelPlaceholder')}
          maxLength={MAX_LENGTHS.label}
          returnKeyType="done"
          onSubmitEditing={submitForm}
          testID="address-label"
        />
      </ScreenContent>
      <ActionBar>
        <ErrorBanner error={error} />
        <ButtonRow>
          {options.addressId ? (
            <DeleteAddressButton
              addressId={options.addressId}
              onDeleted={guard.closeForm}
            />
          ) : null}
          <Button
            label={
              isOutsideServiceArea
                ? t('addresses.form.saveForLater')
                : t('addresses.form.save')
            }
            variant={isOutsideServiceArea ? 'outline' : 'primary'}
            isLoading={isSubmitting}
            onPress={submitForm}
            testID="address-save"
          />
        </ButtonRow>
      </ActionBar>
      <DiscardChangesDialog guard={guard} />
    </>
  );
}
