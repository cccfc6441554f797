import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  ButtonRow,
  Card,
  Row,
  Stack,
  Text,
} from '../../components/design-system';
import { BookingStatusChip } from '../../components/features/BookingStatusChip';
import type { ContactResponse, RiderBookingResponse } from '../../store/api';
import { formatLocality } from '../../utils/addresses';
import { useContactLinks } from './useContactLinks';

/** A longer first line uses smaller type, so that the buttons stay on the screen. */
const MAX_TITLE_LENGTH = 40;

interface AddressCardProps {
  booking: RiderBookingResponse;
  contact: ContactResponse;
}

export function AddressCard({ booking, contact }: AddressCardProps) {
  const { t } = useTranslation();
  const { openDialler, openDirections } = useContactLinks();
  const { address, phone } = contact;

  return (
    <Card gap="lg">
      <Stack>
        <Row
          gap="sm"
          justify="space-between"
          paddingBottom="xs"
          style={styles.titleRow}
        >
          <Text
            variant={
              address.line1.length > MAX_TITLE_LENGTH ? 'heading' : 'title'
            }
          >
            {address.line1}
          </Text>
          <BookingStatusChip booking={booking} isForRider isOnSurface />
        </Row>
        <Text color="textSecondary">{formatLocality(address)}</Text>
        {address.landmark ? (
          <Text color="textSecondary">{address.landmark}</Text>
        ) : null}
      </Stack>
      <ButtonRow gap="sm">
        <Button
          label={t('rider.contact.call')}
          icon={Phone}
          variant="light"
          isCompact
          onPress={() => openDialler(phone)}
        />
        <Button
          label={t('rider.contact.directions')}
          icon={Navigation}
          variant="light"
          isCompact
          onPress={() => openDirections(address)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A chip that does not fit moves above the address, not between its lines.
  titleRow: { flexWrap: 'wrap-reverse' },
});
