import { View } from 'react-native';

import { Row } from './Row';
import { Text } from './Text';

type SummaryRowProps = {
  label: string;
  value: string;
  variant?: 'standard' | 'saving' | 'total';
  testID?: string;
};

/** One line of a bill. `TotalRow` is the large form for the amount due. */
export function SummaryRow({
  label,
  value,
  variant = 'standard',
  testID,
}: SummaryRowProps) {
  const isTotal = variant === 'total';
  return (
    <Row
      accessible
      gap="md"
      justify="space-between"
      paddingTop="xs"
      paddingBottom="tight"
      testID={testID}
    >
      <Text
        color={isTotal ? 'text' : 'textSecondary'}
        weight={isTotal ? 'semiBold' : 'regular'}
      >
        {label}
      </Text>
      <View>
        <Text
          color={variant === 'saving' ? 'success' : 'text'}
          weight={variant === 'standard' ? 'regular' : 'semiBold'}
        >
          {value}
        </Text>
      </View>
    </Row>
  );
}
