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

/** The pieces, rider, address and offer. The pieces get a list of their own once they are tried on. */
export function BookingContents({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const hasOutcomes = hasTryOnStarted(booking);

  return (
    <Stack gap="lg">
      {hasOutcomes && (
        <Stack gap="sm">
          {!booking.is_open && <Divider />}
          <BookingPieceList items={booking.items} hasOutcomes />
        </Stack>
      )}
      <Card variant="outlined" padding="none">
        <DividedList paddingHorizontal="lg">
          {!hasOutcomes && <CollapsiblePieceList items={booking.items} />}
          {booking.is_open && <RiderRow riderName={booking.rider_name} />}
          <ListRow
            leading={<IconTile icon={MapPin} />}
            title={booking.address.label}
            subtitle={formatShortAddress(booking.address)}
          />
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
    </Stack>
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
