import type { ReactNode } from 'react';

import { Card } from './Card';
import { Radio } from './Radio';
import { Row } from './Row';
import { ScalingPressable } from './ScalingPressable';
import { TextBlock } from './TextBlock';

type RadioCardProps = {
  title: string;
  subtitle?: ReactNode;
  /** An `Avatar` or an `IconTile`. */
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  testID?: string;
};

export function RadioCard({
  title,
  subtitle,
  leading,
  isSelected,
  onPress,
  testID,
}: RadioCardProps) {
  return (
    <ScalingPressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      testID={testID}
    >
      <Card variant={isSelected ? 'selected' : 'outlined'}>
        <Row gap="md">
          {leading}
          <TextBlock title={title} titleVariant="heading" subtitle={subtitle} />
          <Radio isSelected={isSelected} />
        </Row>
      </Card>
    </ScalingPressable>
  );
}
