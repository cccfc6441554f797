import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';

import { i18n } from '../i18n';
import {
  operationsSettled,
  selectBagRejections,
  type BagRejection,
} from '../store/bagQueue';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { ErrorDescription } from '../utils/errors';
import { joinNames } from '../utils/text';
import { useSnackbar } from './useSnackbar';

/** More names than this cannot be read before the snackbar hides. */
const MAX_SNACKBAR_REJECTIONS = 2;

function describeRejections(rejections: BagRejection[]): ErrorDescription {
  const title = rejections.some(({ reason }) => reason === 'request_refused')
    ? i18n.t('bag.rejections.refusedTitle')
    : i18n.t('bag.rejections.title', { count: rejections.length });
  const reasons = new Set(rejections.map(({ reason }) => reason));
  const sentences = [...reasons].map(reason => {
    const pieces = rejections
      .filter(rejection => rejection.reason === reason)
      .map(({ item }) =>
        i18n.t('bag.rejections.piece', {
          name: item.name,
          size: item.size_code,
        }),
      );
    return i18n.t(`bag.rejections.reasons.${reason}`, {
      pieces: joinNames(pieces),
    });
  });
  return { title, message: sentences.join(' ') };
}

/** Says which edits the server refused and why, until they are dismissed. */
export function useBagRejections(): ErrorDescription | undefined {
  const rejections = useAppSelector(selectBagRejections);
  return rejections.length > 0 ? describeRejections(rejections) : undefined;
}

/** Shows refusals as they arrive, which after a time offline can be on any screen. Mount it once. */
export function useBagRejectionSnackbar(): void {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();

  useEffect(() => {
    const listener = {
      actionCreator: operationsSettled,
      effect({ payload }: ReturnType<typeof operationsSettled>) {
        const { title, message } = describeRejections(payload.rejections);
        if (payload.rejections.length > MAX_SNACKBAR_REJECTIONS) {
          showSnackbar({ title, message: i18n.t('bag.rejections.seeBag') });
        } else if (payload.rejections.length > 0) {
          showSnackbar({ title, message });
        }
      },
    };
    dispatch(addListener(listener));
    return () => {
      dispatch(removeListener(listener));
    };
  }, [dispatch, showSnackbar]);
}
