import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components/design-system';
import { ClothingSizeSheet } from '../../components/features/ClothingSizeSheet';
import { ShoeSizeSheet } from '../../components/features/ShoeSizeSheet';
import { useListSizesQuery } from '../../store/api';
import type { ChildFormValues } from './childFormValues';

interface SizeFieldProps {
  control: Control<ChildFormValues>;
}

export function ClothingSizeField({
  control,
  usualSizeCode,
}: SizeFieldProps & { usualSizeCode: string | undefined }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const gender = useWatch({ control, name: 'gender' });
  const { field, fieldState } = useController({
    control,
    name: 'size_code',
    rules: {
      required: !usualSizeCode && t('children.clothingSize.required'),
    },
  });
  const sizeCode = field.value ?? usualSizeCode;
  const sizes = useListSizesQuery().data?.clothing;
  const size = sizes?.find(({ code }) => code === sizeCode);

  function getHint(): string | undefined {
    if (!usualSizeCode) {
      return undefined;
    }
    return sizeCode === usualSizeCode
      ? t('children.clothingSize.isUsual', { context: gender ?? undefined })
      : t('children.clothingSize.usualSize', { size: usualSizeCode });
  }

  return (
    <>
      <SelectField
        label={t('catalog.clothingSize.title')}
        placeholder={t('catalog.sizeSheet.pickSize')}
        value={sizeCode}
        valueDetail={
          size &&
          t('children.clothingSize.height', { height: size.max_height_cm })
        }
        hint={getHint()}
        error={sizeCode ? undefined : fieldState.error?.message}
        onPress={() => setIsPicking(true)}
        testID="child-clothing-size"
      />
      <ClothingSizeSheet
        isVisible={isPicking}
        value={sizeCode}
        onConfirm={code => {
          field.onChange(code);
          setIsPicking(false);
        }}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

export function ShoeSizeField({ control }: SizeFieldProps) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { field } = useController({ control, name: 'shoe_size' });
  const sizes = useListSizesQuery().data?.shoes;
  const size = sizes?.find(({ code }) => code === field.value);

  return (
    <>
      <SelectField
        label={t('catalog.shoeSize.title')}
        isOptional
        placeholder={t('catalog.sizeSheet.pickSize')}
        value={field.value}
        valueDetail={
          size &&
          t('children.shoeSize.footLength', {
            length: size.foot_length_cm.toFixed(1),
          })
        }
        onPress={() => setIsPicking(true)}
        testID="child-shoe-size"
      />
      <ShoeSizeSheet
        isVisible={isPicking}
        value={field.value}
        onConfirm={code => {
          field.onChange(code);
          setIsPicking(false);
        }}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
