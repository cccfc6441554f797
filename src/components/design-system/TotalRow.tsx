import { View } from 'react-native';

import { Row } from './Row';
import { Text } from './Text';
import { TextBlock } from './TextBlock';

export type TotalRowProps = {
  label: string;
  detail?: string;
  amount: string;
  testID?: string;
};

export function TotalRow({ label, detail, amount, testID }: TotalRowProps) {
  return (
    <Row accessible gap="md" testID={testID}>
      <TextBlock title={label} subtitle={detail} />
      <View>
        <Text variant="title">{amount}</Text>
      </View>
    </Row>
  );
}
