import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { SlotSelection } from '../../hooks/useSlotSelection';
import type { SlotResponse } from '../../store/api';
import { sizes, typography } from '../../theme';
import {
  formatDayOfMonth,
  formatMonth,
  formatRelativeDate,
  formatTimeRange,
  formatWeekday,
} from '../../utils/dates';
import { getErrorCode } from '../../utils/errors';
import { OptionGrid, OptionTile, SectionHeader, Stack } from '../design-system';
import { Banner, ErrorBanner, QueryFallback, Skeleton } from '../feedback';

/** In a narrow window, seven columns would be narrower than a touch target. */
const NARROW_DATE_COLUMN_COUNT = 4;
const SLOT_COLUMN_COUNT = 3;
const SKELETON_SLOT_COUNT = 5;

/** True for the refusals that belong in the `error` of a SlotPicker. */
export function isSlotError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'slot_full' || code === 'slot_unavailable';
}

interface SlotPickerProps {
  selection: SlotSelection;
  /** The slot that the booking already has. */
  currentSlotId?: string;
  error?: unknown;
  onChange: () => void;
}

export function SlotPicker({
  selection,
  currentSlotId,
  error,
  onChange,
}: SlotPickerProps) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const { query, dates, selectedDate, slots } = selection;

  function selectDate(date: string) {
    selection.selectDate(date);
    onChange();
  }

  function selectSlot(slot: SlotResponse) {
    selection.selectSlot(slot);
    onChange();
  }

  if (!dates || !selectedDate) {
    return (
      <QueryFallback isInline query={query} skeleton={<SlotPickerSkeleton />} />
    );
  }
  return (
    <Stack gap="xl">
      <Stack gap="sm">
        <SectionHeader
          title={t('booking.day')}
          detail={formatMonth(selectedDate)}
        />
        <OptionGrid
          label={t('booking.day')}
          columnCount={isNarrowWindow ? NARROW_DATE_COLUMN_COUNT : dates.length}
          gap="tight"
        >
          {dates.map((date, index) => (
            <OptionTile
              key={date}
              variant="date"
              label={formatDayOfMonth(date)}
              caption={index === 0 ? t('common.today') : formatWeekday(date)}
              aria-label={formatRelativeDate(date)}
              isSelected={date === selectedDate}
              onPress={() => selectDate(date)}
            />
          ))}
        </OptionGrid>
      </Stack>
      <Stack gap="sm">
        <SectionHeader title={t('booking.time')} />
        <ErrorBanner error={error} testID="slot-error" />
        {slots ? (
          <SlotGrid
            slots={slots}
            selectedSlotId={selection.selectedSlot?.id}
            currentSlotId={currentSlotId}
            onSelect={selectSlot}
          />
        ) : (
          <QueryFallback
            isInline
            query={query}
            skeleton={<SlotGridSkeleton />}
            errorTitle={t('booking.slotsLoadFailed')}
          />
        )}
      </Stack>
    </Stack>
  );
}

interface SlotGridProps {
  slots: SlotResponse[];
  selectedSlotId: string | undefined;
  currentSlotId: string | undefined;
  onSelect: (slot: SlotResponse) => void;
}

function SlotGrid({
  slots,
  selectedSlotId,
  currentSlotId,
  onSelect,
}: SlotGridProps) {
  const { t } = useTranslation();

  function getCaption(slot: SlotResponse): string | undefined {
    if (slot.id === currentSlotId) {
      return t('booking.currentSlot');
    }
    return slot.is_full ? t('booking.fullSlot') : undefined;
  }

  return (
    <>
      {slots.every(slot => slot.is_full) && (
        <Banner
          tone="neutral"
          icon={CalendarOff}
          title={t('booking.noSlots.title')}
          message={t('booking.noSlots.message')}
        />
      )}
      {slots.length > 0 && (
        <OptionGrid label={t('booking.time')} columnCount={SLOT_COLUMN_COUNT}>
          {slots.map(slot => (
            <OptionTile
              key={slot.id}
              label={formatTimeRange(slot.start, slot.end)}
              caption={getCaption(slot)}
              isSelected={slot.id === selectedSlotId}
              isDisabled={slot.is_full || slot.id === currentSlotId}
              onPress={() => onSelect(slot)}
            />
          ))}
        </OptionGrid>
      )}
    </>
  );
}

export function SlotPickerSkeleton() {
  const headingSkeleton = (
    <Skeleton width="30%" height={typography.heading.lineHeight} />
  );
  return (
    <Stack gap="xl">
      <Stack gap="sm">
        {headingSkeleton}
        <Skeleton height={sizes.thumbnail.height} radius="control" />
      </Stack>
      <Stack gap="sm">
        {headingSkeleton}
        <SlotGridSkeleton />
      </Stack>
    </Stack>
  );
}

function SlotGridSkeleton() {
  const { t } = useTranslation();
  return (
    <OptionGrid label={t('common.loading')} columnCount={SLOT_COLUMN_COUNT}>
      {Array.from({ length: SKELETON_SLOT_COUNT }, (_, index) => (
        <Skeleton key={index} height={sizes.row} radius="control" />
      ))}
    </OptionGrid>
  );
}
