import MapPin from 'lucide-react-native/icons/map-pin';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  DividedList,
  Divider,
  IconTile,
  ListRow,
  Stack,
} from '../../components/design-system';
import type { BookingResponse } from '../../store/api';
import { formatShortAddress } from '../../utils/addresses';
import { BookingPieceList, CollapsiblePieceList } from './BookingPieces';
import { hasTryOnStarted } from './bookingRules';

export function BookingContents({ booking }: { booking: BookingResponse }) {
  if (!hasTryOnStarted(booking)) {
    return <BookingSummaryCard booking={booking} />;
  }
  if (booking.is_open) {
    return <BookingPieceList items={booking.items} hasOutcomes />;
  }
  return (
    <Stack gap="sm">
      <Divider />
      <BookingPieceList items={booking.items} hasOutcomes />
      <Divider />
      <AddressRow address={booking.address} />
    </Stack>
  );
}

function BookingSummaryCard({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  return (
    <Card variant="outlined" padding="none">
      <DividedList paddingHorizontal="lg">
        <CollapsiblePieceList items={booking.items} />
        {booking.is_open && <RiderRow riderName={booking.rider_name} />}
        <AddressRow address={booking.address} />
        {booking.is_open && booking.offer_code !== null && (
          <ListRow
            leading={
              <IconTile
                icon={TicketPercent}
                color="accent"
                background="accentSurface"
              />
            }
            title={t('orders.detail.offer', { code: booking.offer_code })}
            subtitle={t('orders.detail.offerMessage')}
          />
        )}
      </DividedList>
    </Card>
  );
}

function AddressRow({ address }: Pick<BookingResponse, 'address'>) {
  return (
    <ListRow
      leading={<IconTile icon={MapPin} />}
      title={address.label}
      subtitle={formatShortAddress(address)}
    />
  );
}

function RiderRow({ riderName }: { riderName: string | null }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={riderName ?? ''} size="sm" />}
      title={
        riderName
          ? t('orders.detail.rider', { rider: riderName })
          : t('orders.detail.noRider')
      }
      subtitle={
        riderName
          ? t('orders.detail.riderRole')
          : t('orders.detail.noRiderMessage')
      }
    />
  );
}
