import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import {
  useCreateAddressMutation,
  useUpdateAddressMutation,
  type AddressRequest,
} from '../../store/api';
import { applyFieldErrors } from '../../utils/errors';

export type AddressFormValues = Record<keyof AddressRequest, string>;

export interface AddressFormOptions {
  /** Without it, saving creates an address. */
  addressId?: string;
  initialValues?: Partial<AddressRequest>;
}

export function useAddressForm({
  addressId,
  initialValues = {},
}: AddressFormOptions) {
  const navigation = useNavigation();
  const [createAddress] = useCreateAddressMutation();
  const [updateAddress] = useUpdateAddressMutation();
  const [saveError, setSaveError] = useState<unknown>();
  const form = useForm<AddressFormValues>({
    defaultValues: {
      pincode: initialValues.pincode ?? '',
      line1: initialValues.line1 ?? '',
      area: initialValues.area ?? '',
      landmark: initialValues.landmark ?? '',
      label: initialValues.label ?? '',
    },
  });
  const { isDirty, isSubmitting } = form.formState;
  const guard = useUnsavedChangesGuard(isDirty);

  function closeForm() {
    guard.allowLeaving();
    // After a slow response, the parent may already have left.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function saveAddress(addressRequest: AddressFormValues) {
    setSaveError(undefined);
    const { error } = await (addressId
      ? updateAddress({ addressId, addressRequest })
      : createAddress({ addressRequest }));
    if (!error) {
      closeForm();
    } else if (!applyFieldErrors(error, form)) {
      setSaveError(error);
    }
  }

  function submitForm() {
    // The return key stays enabled while a request is pending.
    if (!isSubmitting) {
      void form.handleSubmit(saveAddress)();
    }
  }

  return { closeForm, form, guard, isSubmitting, saveError, submitForm };
}
