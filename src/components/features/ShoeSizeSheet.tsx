import { useTranslation } from 'react-i18next';

import { SizeSheet, type SizeSheetControls } from './SizeSheet';

interface ShoeSizeSheetProps extends SizeSheetControls {
  value?: string | null;
  /** Receives null for "Not sure". Does not close the sheet. */
  onConfirm: (shoeSize: string | null) => void;
}

export function ShoeSizeSheet({ value, ...props }: ShoeSizeSheetProps) {
  const { t } = useTranslation();
  return (
    <SizeSheet<string | null>
      {...props}
      title={t('catalog.shoeSize.title')}
      subtitle={t('catalog.shoeSize.subtitle')}
      // A child without a shoe size starts with no selection, not with "Not sure".
      value={value || undefined}
      listOptions={({ shoes }) => [
        ...shoes.map(size => ({
          value: size.code,
          label: size.code,
          caption: t('catalog.sizeSheet.length', {
            value: size.foot_length_cm.toFixed(1),
          }),
        })),
        { value: null, label: t('catalog.shoeSize.notSure') },
      ]}
      testID="shoe-size-sheet"
    />
  );
}
