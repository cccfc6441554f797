import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useWindowDimensions,
  type LayoutRectangle,
  type ScrollView,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '../../components/design-system';
import { HorizontalScroll } from '../../components/layout';
import type { OccasionId, OccasionResponse } from '../../store/api';

interface OccasionTabsProps {
  occasions: OccasionResponse[];
  selectedId: OccasionId;
  onSelect: (id: OccasionId) => void;
}

/** Keeps the selected occasion in the centre of the window. */
export function OccasionTabs({
  occasions,
  selectedId,
  onSelect,
}: OccasionTabsProps) {
  const { t } = useTranslation();
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const [centerById, setCenterById] = useState<Record<string, number>>({});
  const selectedCenter = centerById[selectedId];

  useEffect(() => {
    if (selectedCenter !== undefined) {
      scrollRef.current?.scrollTo({
        x: Math.max(selectedCenter - windowWidth / 2, 0),
        animated: hasScrolled.current && !isMotionReduced,
      });
      hasScrolled.current = true;
    }
  }, [isMotionReduced, selectedCenter, windowWidth]);

  function recordCenter(id: OccasionId, { x, width }: LayoutRectangle) {
    setCenterById(centers => ({ ...centers, [id]: x + width / 2 }));
  }

  return (
    <HorizontalScroll
      ref={scrollRef}
      role="tablist"
      aria-label={t('catalog.occasion.listLabel')}
    >
      {occasions.map(({ id, title }) => (
        <Chip
          key={id}
          role="tab"
          label={title}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
          onLayout={event => recordCenter(id, event.nativeEvent.layout)}
          testID={`occasion-tab-${id}`}
        />
      ))}
    </HorizontalScroll>
  );
}
