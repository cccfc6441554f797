import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import { useSnackbar } from '../../hooks/useSnackbar';
import {
  type ChildResponse,
  type SizeSuggestion,
  useGetSizeSuggestionQuery,
  useUpdateChildMutation,
} from '../../store/api';
import {
  selectIsSuggestionDismissed,
  suggestionDismissed,
} from '../../store/dismissedSuggestions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { buildChildRequest } from '../../utils/children';
import { describeError } from '../../utils/errors';
import { getFirstName } from '../../utils/text';
import {
  Button,
  ButtonRow,
  Card,
  Row,
  SideArtwork,
  Stack,
  Text,
} from '../design-system';

const MAX_ARTWORK_SIZE = 88;
/** A longer name uses smaller type, so that it is not broken across lines. */
const MAX_SHORT_NAME_LENGTH = 14;

/** Renders nothing unless `child` has a size suggestion that the parent has not answered. */
export function SizeSuggestionCard({ child }: { child: ChildResponse }) {
  const suggestion = useUnansweredSuggestion(child);
  return suggestion && <Suggestion child={child} suggestion={suggestion} />;
}

function useUnansweredSuggestion(
  child: ChildResponse,
): SizeSuggestion | undefined {
  const { currentData } = useGetSizeSuggestionQuery({ childId: child.id });

  return useAppSelector(state =>
    currentData?.items.find(
      ({ current_size, suggested_size }) =>
        // After a size change, the cache holds the previous suggestion until it is refetched.
        [child.size_code, child.shoe_size].includes(current_size) &&
        !selectIsSuggestionDismissed(state, child.id, suggested_size),
    ),
  );
}

interface SuggestionProps {
  child: ChildResponse;
  suggestion: SizeSuggestion;
}

function Suggestion({ child, suggestion }: SuggestionProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [updateChild, { isLoading }] = useUpdateChildMutation();

  const { current_size: currentSize, suggested_size: suggestedSize } =
    suggestion;
  const name = getFirstName(child.name);
  const direction = suggestion.reason === 'too_small' ? 'larger' : 'smaller';
  const category = suggestion.is_shoe_size ? 'shoes' : 'clothing';

  async function acceptSuggestion() {
    const sizeField = suggestion.is_shoe_size ? 'shoe_size' : 'size_code';
    const { error } = await updateChild({
      childId: child.id,
      childRequest: buildChildRequest(child, { [sizeField]: suggestedSize }),
    });
    showSnackbar(
      error
        ? describeError(error)
        : {
            title: t(`fit.suggestion.${category}.accepted`, {
              name,
              suggestedSize,
            }),
          },
    );
  }

  return (
    <Card gap="md" testID="size-suggestion">
      <Row gap="sm">
        <Stack flex={1} gap="xs">
          <Text
            role="heading"
            variant={name.length > MAX_SHORT_NAME_LENGTH ? 'heading' : 'title'}
          >
            {t(`fit.suggestion.${direction}.title`, { name })}
          </Text>
          <Stack accessible>
            <Text variant="small" color="textSecondary">
              {t(`fit.suggestion.${direction}.evidence`, {
                currentSize,
                frequency:
                  suggestion.mark_count === 2
                    ? t('fit.suggestion.twice')
                    : t('fit.suggestion.times', {
                        markCount: suggestion.mark_count,
                      }),
              })}
            </Text>
            <Text variant="small" color="textSecondary">
              {t(`fit.suggestion.${category}.question.${child.gender}`, {
                suggestedSize,
              })}
            </Text>
          </Stack>
        </Stack>
        <SideArtwork
          image={suggestion.is_shoe_size ? images.footwear : images.emptyLooks}
          maxSize={MAX_ARTWORK_SIZE}
        />
      </Row>
      <ButtonRow gap="sm">
        <Button
          label={t('fit.suggestion.dismiss', { currentSize })}
          variant="light"
          isCompact
          isDisabled={isLoading}
          onPress={() =>
            dispatch(suggestionDismissed({ childId: child.id, suggestedSize }))
          }
          testID="size-suggestion-dismiss"
        />
        <Button
          label={t('fit.suggestion.accept', { suggestedSize })}
          isCompact
          isLoading={isLoading}
          onPress={acceptSuggestion}
          testID="size-suggestion-accept"
        />
      </ButtonRow>
    </Card>
  );
}
