import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useListChildrenQuery } from '../store/api';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { firstScreenChosen, selectIsNewSignIn } from '../store/session';

/** Opens ChildForm above the tabs when a parent with no children has just signed in. */
export function useFirstChildRedirect(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isNewSignIn = useAppSelector(selectIsNewSignIn);
  const childCount = useListChildrenQuery().data?.items.length;

  useEffect(() => {
    if (!isNewSignIn || childCount === undefined) {
      return;
    }
    dispatch(firstScreenChosen());
    // After a slow response, the parent may already be on another screen.
    if (childCount === 0 && navigation.isFocused()) {
      navigation.navigate('ChildForm');
    }
  }, [childCount, dispatch, isNewSignIn, navigation]);
}
