import { useRef } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import {
  Avatar,
  Button,
  ButtonRow,
  FormTextField,
  Stack,
} from '../../components/design-system';
import { DiscardChangesDialog, ErrorBanner } from '../../components/feedback';
import { ActionBar, ScreenContent } from '../../components/layout';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { childSelected } from '../../store/activeChild';
import {
  useCreateChildMutation,
  useUpdateChildMutation,
  type ChildResponse,
} from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import {
  buildFormValues,
  validateName,
  type ChildFormValues,
} from './childFormValues';
import { parseDateText } from './dateText';
import { DeleteChildButton } from './DeleteChildButton';
import { DobField } from './DobField';
import { GenderField } from './GenderField';
import { ClothingSizeField, ShoeSizeField } from './SizeFields';
import { useAgeLookup } from './useAgeLookup';

/** Edits `child`, or adds a child if it is undefined. */
export function ChildForm({ child }: { child?: ChildResponse }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [createChild] = useCreateChildMutation();
  const idempotencyKey = useIdempotencyKey();
  const [updateChild] = useUpdateChildMutation();
  const contentRef = useRef<KeyboardAwareScrollViewRef>(null);

  const form = useForm({ defaultValues: buildFormValues(child) });
  const { control, formState } = form;
  const [name, dobText] = useWatch({ control, name: ['name', 'dob'] });
  const ageLookup = useAgeLookup(dobText);
  const guard = useUnsavedChangesGuard(formState.isDirty);
  const { error, isSubmitting, submitForm } = useFormSubmission(
    form,
    saveChild,
    handleInvalid,
  );

  async function saveChild(values: ChildFormValues) {
    // The fields' rules guarantee the three non-null values.
    const childRequest = {
      name: values.name.trim(),
      dob: parseDateText(values.dob)!,
      gender: values.gender!,
      size_code: values.size_code ?? ageLookup.usualSizeCode!,
      shoe_size: values.shoe_size,
    };
    if (child) {
      await updateChild({ childId: child.id, childRequest }).unwrap();
    } else {
      const { id } = await createChild({
        'Idempotency-Key': idempotencyKey.getKey(childRequest),
        childRequest,
      }).unwrap();
      dispatch(childSelected(id));
    }
    guard.closeForm();
  }

  function handleInvalid(errors: FieldErrors<ChildFormValues>) {
    // An invalid text field gets the focus and scrolls into view by itself.
    if (!errors.name && !errors.dob) {
      Keyboard.dismiss();
      contentRef.current?.scrollToEnd();
    }
  }

  return (
    <>
      <ScreenContent ref={contentRef}>
        <Stack gap="md">
          <Stack align="center">
            <Avatar name={name} size="xl" tone="accent" />
          </Stack>
          <FormTextField
            control={control}
            name="name"
            rules={{ validate: validateName }}
            label={t('children.name.label')}
            autoCapitalize="words"
            // Autofill would offer the parent's own name.
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('dob')}
            testID="child-name"
          />
        </Stack>
        <DobField control={control} ageLookup={ageLookup} />
        <GenderField control={control} />
        <ClothingSizeField
          control={control}
          usualSizeCode={ageLookup.usualSizeCode}
        />
        <ShoeSizeField control={control} />
      </ScreenContent>
      <ActionBar>
        <ErrorBanner error={error} />
        <ButtonRow>
          {child && (
            <DeleteChildButton child={child} onDeleted={guard.closeForm} />
          )}
          <Button
            label={t('common.save')}
            isLoading={isSubmitting}
            onPress={submitForm}
            testID="child-save"
          />
        </ButtonRow>
      </ActionBar>
      <DiscardChangesDialog guard={guard} />
    </>
  );
}
