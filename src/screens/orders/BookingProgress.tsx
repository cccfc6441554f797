import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Collapsible,
  ProgressBar,
  Row,
  Stack,
  Text,
  TextButton,
  Timeline,
} from '../../components/design-system';
import type { BookingResponse } from '../../store/api';
import { findStatusTime } from '../../utils/bookings';
import { formatTime } from '../../utils/dates';
import { isRiderAtDoor } from './bookingRules';
import { buildTimelineSteps } from './timelineSteps';

/** While the rider is at the door, the timeline collapses to leave room for the pieces. */
export function BookingProgress({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const steps = buildTimelineSteps(booking);
  const arrivedAt = findStatusTime(booking, 'arrived');
  const timeline = (
    <Stack paddingBottom="md">
      <Timeline steps={steps} testID="booking-timeline" />
    </Stack>
  );

  if (!isRiderAtDoor(booking) || !arrivedAt) {
    return timeline;
  }
  return (
    <Stack>
      <ProgressBar
        label={t('orders.detail.progress')}
        value={steps.filter(step => step.status === 'complete').length}
        total={steps.length}
      />
      <Row gap="md" justify="space-between">
        <Text variant="small" color="textSecondary">
          {t('orders.detail.arrivedAt', { time: formatTime(arrivedAt) })}
        </Text>
        <TextButton
          label={t('orders.detail.timeline')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      <Collapsible isExpanded={isExpanded}>{timeline}</Collapsible>
    </Stack>
  );
}
