import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';

import {
  Collapsible,
  Icon,
  Row,
  ScalingPressable,
  Stack,
  TextBlock,
  ThumbnailStrip,
} from '../../components/design-system';
import { BookingItemList } from '../../components/features/BookingItemList';
import { ItemOutcomeChip } from '../../components/features/ItemOutcomeChip';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import type { BookingItemResponse } from '../../store/api';
import { describePieces } from '../../utils/bookings';
import { formatPaise } from '../../utils/money';
import { joinDetails } from '../../utils/text';

interface BookingPieceListProps {
  items: BookingItemResponse[];
  hasOutcomes?: boolean;
}

export function BookingPieceList({
  items,
  hasOutcomes,
}: BookingPieceListProps) {
  return (
    <BookingItemList
      items={items}
      getRowProps={item => ({
        subtitle: joinDetails(
          item.child_name,
          item.size_code,
          formatPaise(item.price_paise),
        ),
        trailing: hasOutcomes && <ItemOutcomeChip outcome={item.outcome} />,
        isDimmed: hasOutcomes && item.outcome === 'returned',
        testID: 'booking-piece',
      })}
    />
  );
}

/** Thumbnails that expand to the full list. */
export function CollapsiblePieceList({
  items,
}: {
  items: BookingItemResponse[];
}) {
  const getMediaUrl = useMediaUrl();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Stack paddingBottom="sm">
      <ScalingPressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        testID="booking-pieces-toggle"
      >
        <Stack gap="md" paddingTop="lg" paddingBottom="sm">
          <Row gap="md">
            <TextBlock
              title={describePieces(items.length, listChildNames(items))}
            />
            <Icon
              icon={isExpanded ? ChevronUp : ChevronDown}
              color="textSecondary"
            />
          </Row>
          {!isExpanded && (
            <ThumbnailStrip
              imageUrls={items.map(item => getMediaUrl(item.image))}
            />
          )}
        </Stack>
      </ScalingPressable>
      <Collapsible isExpanded={isExpanded}>
        <BookingPieceList items={items} />
      </Collapsible>
    </Stack>
  );
}

/** Omits a deleted child, who has no name. */
function listChildNames(items: BookingItemResponse[]): string[] {
  const nameByChildId = new Map(
    items.map(item => [item.child_id, item.child_name]),
  );
  return [...nameByChildId.values()].filter(name => name !== null);
}
