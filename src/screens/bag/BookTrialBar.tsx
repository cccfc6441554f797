import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/design-system';
import { ActionBar } from '../../components/layout';
import { useOpenBooking } from '../../hooks/useOpenBooking';
import type { BagItemResponse } from '../../store/api';
import { SoldOutDialog } from './SoldOutDialog';

export function BookTrialBar({ items }: { items: BagItemResponse[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openBooking = useOpenBooking();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  // A snapshot, so that the dialog keeps its text while it closes after the removal.
  const [dialogItems, setDialogItems] = useState<BagItemResponse[]>([]);

  function openBookTrial() {
    navigation.navigate('BookTrial');
  }

  function handleBookPress() {
    if (items.some(item => item.is_sold_out)) {
      setDialogItems(items);
      setIsDialogVisible(true);
    } else {
      openBookTrial();
    }
  }

  return (
    <>
      <ActionBar>
        <Button
          label={t('bag.bookTrial')}
          isDisabled={items.length === 0 || openBooking !== undefined}
          onPress={handleBookPress}
          testID="bag-book-trial"
        />
      </ActionBar>
      <SoldOutDialog
        isVisible={isDialogVisible}
        items={dialogItems}
        onClose={() => setIsDialogVisible(false)}
        onContinue={openBookTrial}
      />
    </>
  );
}
