import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useListSizesQuery, type SizesResponse } from '../../store/api';
import { BottomSheet, Button, OptionGrid, OptionTile } from '../design-system';
import { ErrorBanner, QueryView, Skeleton } from '../feedback';

const COLUMN_COUNT = 4;
const SKELETON_HEIGHT = 248;

export interface SizeSheetControls {
  isVisible: boolean;
  /** For an owner that saves the size before it closes the sheet. */
  isSaving?: boolean;
  error?: unknown;
  onClose: () => void;
  onClosed?: () => void;
}

interface SizeOption<Value> {
  value: Value;
  label: string;
  caption?: string;
}

interface SizeSheetProps<Value> extends SizeSheetControls {
  title: string;
  subtitle: string;
  /** Selected each time the sheet opens. */
  value: Value | undefined;
  listOptions: (sizes: SizesResponse) => SizeOption<Value>[];
  note?: ReactNode;
  onConfirm: (value: Value) => void;
  testID: string;
}

/** The base of `ClothingSizeSheet` and `ShoeSizeSheet`. The value `null` stands for no size. */
export function SizeSheet<Value extends string | null>({
  value,
  listOptions,
  note,
  isSaving,
  error,
  onConfirm,
  onClosed,
  ...sheetProps
}: SizeSheetProps<Value>) {
  const { t } = useTranslation();
  const sizesQuery = useListSizesQuery();
  const [draftValue, setDraftValue] = useState<Value>();
  const selectedValue = draftValue === undefined ? value : draftValue;

  function getConfirmLabel(): string {
    if (selectedValue === undefined) {
      return t('catalog.sizeSheet.pickSize');
    }
    return selectedValue === null
      ? t('catalog.sizeSheet.skip')
      : t('catalog.sizeSheet.useSize', { size: selectedValue as string });
  }

  function handleClosed() {
    setDraftValue(undefined);
    onClosed?.();
  }

  return (
    <BottomSheet
      {...sheetProps}
      onClosed={handleClosed}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={getConfirmLabel()}
            isDisabled={selectedValue === undefined}
            isLoading={isSaving}
            onPress={() =>
              selectedValue !== undefined && onConfirm(selectedValue)
            }
            testID="size-confirm"
          />
        </>
      }
    >
      <QueryView
        query={sizesQuery}
        skeleton={<Skeleton height={SKELETON_HEIGHT} />}
      >
        {sizes => (
          <OptionGrid label={sheetProps.title} columnCount={COLUMN_COUNT}>
            {listOptions(sizes).map(option => (
              <OptionTile
                key={option.label}
                label={option.label}
                caption={option.caption}
                isSelected={option.value === selectedValue}
                onPress={() => setDraftValue(option.value)}
                testID={`size-option-${option.value ?? 'none'}`}
              />
            ))}
          </OptionGrid>
        )}
      </QueryView>
      {note}
    </BottomSheet>
  );
}
