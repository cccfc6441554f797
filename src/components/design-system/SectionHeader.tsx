import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AdaptiveRow } from './AdaptiveRow';
import { Row } from './Row';
import { Text } from './Text';

type SectionHeaderProps = {
  title: string;
  /** `label` is the muted heading of a group inside a list. */
  variant?: 'title' | 'heading' | 'label';
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  detail?: ReactNode;
};

export function SectionHeader({
  title,
  variant = 'heading',
  leading,
  detail,
}: SectionHeaderProps) {
  return (
    <Row gap="sm">
      {leading}
      <AdaptiveRow flex={1} gap="sm">
        <Text
          role="heading"
          variant={variant}
          color={variant === 'label' ? 'textSecondary' : 'text'}
        >
          {title}
        </Text>
        {detail ? (
          <View>
            <Text
              variant={variant === 'title' ? 'body' : 'small'}
              color="textSecondary"
            >
              {detail}
            </Text>
          </View>
        ) : null}
      </AdaptiveRow>
    </Row>
  );
}
