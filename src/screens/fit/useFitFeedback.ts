import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryResult } from '../../components/feedback';
import { useSnackbar } from '../../hooks/useSnackbar';
import {
  type BookingItemResponse,
  type FitFeedbackListResponse,
  type FitReason,
  useListFitFeedbackQuery,
  useSetFitFeedbackMutation,
} from '../../store/api';
import { describeError } from '../../utils/errors';

interface UnsavedAnswer {
  item_id: string;
  reason: FitReason | null;
}

export interface FitFeedback {
  query: QueryResult<FitFeedbackListResponse>;
  /** The saved answers, overridden by those that are still being saved. */
  reasonByItemId: Map<string, FitReason | null>;
  /** A `reason` of null removes the answer. A failed save is reverted and reported. */
  setReason(item: BookingItemResponse, reason: FitReason | null): void;
}

export function useFitFeedback(bookingId: string): FitFeedback {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const query = useListFitFeedbackQuery({ bookingId });
  const [setFitFeedback] = useSetFitFeedbackMutation();
  const [unsavedAnswers, setUnsavedAnswers] = useState<UnsavedAnswer[]>([]);
  const saveQueue = useRef(Promise.resolve());

  async function saveAnswer(answer: UnsavedAnswer, pieceName: string) {
    const { error } = await setFitFeedback({
      bookingId,
      itemId: answer.item_id,
      fitFeedbackRequest: { reason: answer.reason },
    });
    setUnsavedAnswers(answers => answers.filter(other => other !== answer));
    if (error) {
      showSnackbar({
        title: t('fit.saveFailed', { pieceName }),
        message: describeError(error).title,
      });
    }
  }

  function setReason(item: BookingItemResponse, reason: FitReason | null) {
    const answer = { item_id: item.id, reason };
    setUnsavedAnswers(answers => [...answers, answer]);
    // One request at a time: concurrent ones could be applied or completed out of order.
    saveQueue.current = saveQueue.current.then(() =>
      saveAnswer(answer, item.name),
    );
  }

  const answers = [...(query.currentData?.items ?? []), ...unsavedAnswers];
  return {
    query,
    reasonByItemId: new Map(
      answers.map(({ item_id, reason }) => [item_id, reason]),
    ),
    setReason,
  };
}
