import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '../design-system';
import { SizeSheet, type SizeSheetControls } from './SizeSheet';

interface ClothingSizeSheetProps extends SizeSheetControls {
  value?: string;
  /** Does not close the sheet. */
  onConfirm: (sizeCode: string) => void;
}

export function ClothingSizeSheet({ value, ...props }: ClothingSizeSheetProps) {
  const { t } = useTranslation();
  return (
    <SizeSheet
      {...props}
      title={t('catalog.clothingSize.title')}
      subtitle={t('catalog.clothingSize.subtitle')}
      // An empty form field holds "".
      value={value || undefined}
      listOptions={({ clothing }) =>
        clothing.map(size => ({
          value: size.code,
          label: size.code,
          caption: t('catalog.sizeSheet.length', { value: size.max_height_cm }),
        }))
      }
      note={
        <Row gap="md">
          <Icon icon={Ruler} color="textSecondary" />
          <Text variant="small" color="textSecondary">
            {t('catalog.clothingSize.note')}
          </Text>
        </Row>
      }
      testID="clothing-size-sheet"
    />
  );
}
