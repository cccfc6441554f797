import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { BagItemResponse } from '../store/api';
import { addToBag } from '../store/bag';
import { useAppDispatch } from '../store/hooks';
import { useSnackbar } from './useSnackbar';

export function useOpenBag(): () => void {
  // Not the screen's own navigation object: a snackbar's button outlives its screen.
  const container = use(NavigationContainerRefContext);
  return () =>
    container?.dispatch(StackActions.popTo('Tabs', { screen: 'Bag' }));
}

/** The returned function adds as many of `items` as fit, and says so if the bag is full. */
export function useAddToBag(): (items: BagItemResponse[]) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const openBag = useOpenBag();

  return items => {
    const { addedCount, overflowCount } = dispatch(addToBag(items));
    if (overflowCount === 0) {
      AccessibilityInfo.announceForAccessibility(t('bag.added'));
      return;
    }
    showSnackbar({
      title: t('bag.full.title'),
      message:
        addedCount === 0
          ? t('bag.full.message')
          : t('bag.full.partialMessage', {
              addedCount,
              total: addedCount + overflowCount,
            }),
      action: { label: t('bag.full.viewBag'), onPress: openBag },
    });
  };
}
