import { View } from 'react-native';

import { AdaptiveRow } from './AdaptiveRow';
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
    <AdaptiveRow accessible testID={testID}>
      <TextBlock title={label} subtitle={detail} />
      <View>
        <Text variant="title">{amount}</Text>
      </View>
    </AdaptiveRow>
  );
}
