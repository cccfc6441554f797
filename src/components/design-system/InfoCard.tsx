import type { ImageRequireSource } from 'react-native';

import { Card } from './Card';
import { Row } from './Row';
import { SideArtwork } from './SideArtwork';
import { TextBlock } from './TextBlock';

type InfoCardProps = {
  image: ImageRequireSource;
  title: string;
  message: string;
  isCompact?: boolean;
  testID?: string;
};

export function InfoCard({
  image,
  title,
  message,
  isCompact,
  testID,
}: InfoCardProps) {
  return (
    <Card testID={testID}>
      <Row gap="md">
        <SideArtwork image={image} maxSize={isCompact ? 56 : 72} />
        <TextBlock title={title} subtitle={message} />
      </Row>
    </Card>
  );
}
