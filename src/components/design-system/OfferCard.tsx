import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { TextBlock } from './TextBlock';

const CARD_WIDTH = 272;
/** Leaves the edge of the next card in view. */
const MAX_WIDTH_RATIO = 0.85;

type OfferCardProps = {
  title: string;
  subtitle: ReactNode;
  onPress: () => void;
  testID?: string;
};

export function OfferCard({
  title,
  subtitle,
  onPress,
  testID,
}: OfferCardProps) {
  const maxWidth = useWindowDimensions().width * MAX_WIDTH_RATIO;
  const width = Math.min(CARD_WIDTH * useFontScale(), maxWidth);

  return (
    <Card
      variant="accent"
      radius="tile"
      padding="md"
      onPress={onPress}
      testID={testID}
      style={[styles.card, { width }]}
    >
      <Row gap="md" paddingHorizontal="xs">
        <Icon icon={TicketPercent} color="accent" size={24} />
        <TextBlock title={title} titleColor="accent" subtitle={subtitle} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center' },
});
