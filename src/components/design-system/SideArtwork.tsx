import { type ImageRequireSource, useWindowDimensions } from 'react-native';

import { useIsLargeText } from '../../hooks/useFontScale';
import { Artwork } from './Artwork';

/** The gutters, the card's padding and one line for a date and slot. */
const RESERVED_WIDTH = 264;

type SideArtworkProps = { image: ImageRequireSource; maxSize: number };

/** The `Artwork` beside a card's text. It shrinks in a narrow window, and is omitted with large text. */
export function SideArtwork({ image, maxSize }: SideArtworkProps) {
  const size = Math.min(useWindowDimensions().width - RESERVED_WIDTH, maxSize);
  return useIsLargeText() ? null : <Artwork image={image} size={size} />;
}
