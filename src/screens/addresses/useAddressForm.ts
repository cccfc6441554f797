import { useForm } from 'react-hook-form';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import {
  useCreateAddressMutation,
  useUpdateAddressMutation,
  type AddressRequest,
} from '../../store/api';

type AddressFormValues = Record<keyof AddressRequest, string>;

export interface AddressFormOptions {
  /** Without it, saving creates an address. */
  addressId?: string;
  initialValues?: Partial<AddressRequest>;
}

export function useAddressForm({
  addressId,
  initialValues = {},
}: AddressFormOptions) {
  const [createAddress] = useCreateAddressMutation();
  const idempotencyKey = useIdempotencyKey();
  const [updateAddress] = useUpdateAddressMutation();
  const form = useForm<AddressFormValues>({
    defaultValues: {
      pincode: initialValues.pincode ?? '',
      line1: initialValues.line1 ?? '',
      area: initialValues.area ?? '',
      landmark: initialValues.landmark ?? '',
      label: initialValues.label ?? '',
    },
  });
  const guard = useUnsavedChangesGuard(form.formState.isDirty);

  const submission = useFormSubmission(form, async addressRequest => {
    const request = addressId
      ? updateAddress({ addressId, addressRequest })
      : createAddress({
          'Idempotency-Key': idempotencyKey.getKey(addressRequest),
          addressRequest,
        });
    await request.unwrap();
    guard.closeForm();
  });

  return { ...submission, form, guard };
}
