import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { TextBlock } from './TextBlock';

type OfferCardProps = {
  title: string;
  subtitle: ReactNode;
  onPress?: () => void;
  testID?: string;
};

export function OfferCard({
  title,
  subtitle,
  onPress,
  testID,
}: OfferCardProps) {
  return (
    <Card
      variant="accent"
      radius="tile"
      padding="md"
      onPress={onPress}
      testID={testID}
      style={styles.card}
    >
      <Row gap="md" paddingHorizontal="xs">
        <Icon icon={TicketPercent} color="accent" size={24} />
        <TextBlock title={title} titleColor="accent" subtitle={subtitle} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: 272, justifyContent: 'center' },
});
