import { useTranslation } from 'react-i18next';

import {
  Card,
  Logo,
  Row,
  Stack,
  StatusChip,
  Text,
} from '../../components/design-system';
import type { HelpMessageResponse } from '../../store/api';
import { formatShortDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export function MessageCard({ message }: { message: HelpMessageResponse }) {
  const { t } = useTranslation();
  const { booking_number: bookingNumber, status } = message;

  return (
    <Card variant="outlined" gap="md" testID="help-message">
      <Stack gap="xs">
        <Row gap="sm" justify="space-between">
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              t('help.messages.author'),
              formatShortDate(message.created_at),
              bookingNumber !== null &&
                t('help.messages.booking', { bookingNumber }),
            )}
          </Text>
          <StatusChip
            label={t(`help.messages.status.${status}`)}
            tone={status === 'answered' ? 'success' : 'neutral'}
          />
        </Row>
        <Text variant="small" selectable>
          {message.body}
        </Text>
      </Stack>
      {message.reply_text !== null && (
        <Card radius="control" padding="md" gap="xs">
          <Logo hasWordmark isCompact />
          <Text variant="small" selectable>
            {message.reply_text}
          </Text>
        </Card>
      )}
    </Card>
  );
}
