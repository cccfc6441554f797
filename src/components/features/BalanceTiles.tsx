import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { images } from '../../assets/images';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { Currency } from '../../store/api';
import { formatInteger } from '../../utils/money';
import { Artwork, Card, Row, Stack, Text } from '../design-system';

export const BALANCE_TILE_HEIGHT = 92;
const ARTWORK_SIZE = { regular: 60, short: 48 };
const IMAGE_BY_CURRENCY = { coin: images.coins, gem: images.gems };
/** From this balance on, the number uses smaller type to fit its tile. */
const MIN_LONG_BALANCE = 10_000;

interface BalanceTilesProps {
  coins: number;
  gems: number;
  onPress?: () => void;
}

export function BalanceTiles({ coins, gems, onPress }: BalanceTilesProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row canWrap={isLargeText} gap="md" align="stretch">
      <BalanceTile currency="coin" balance={coins} onPress={onPress} />
      <BalanceTile currency="gem" balance={gems} onPress={onPress} />
    </Row>
  );
}

interface BalanceTileProps extends Pick<BalanceTilesProps, 'onPress'> {
  currency: Currency;
  balance: number;
}

function BalanceTile({ currency, balance, onPress }: BalanceTileProps) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const amount = formatInteger(balance);
  const unit = t(`rewards.units.${currency}`, { count: balance });

  return (
    <Card
      flex={1}
      padding="md"
      align="center"
      onPress={onPress}
      testID={`balance-${currency}`}
      style={[styles.tile, isLargeText && styles.fullWidth]}
    >
      <Stack accessible={!onPress} paddingHorizontal="xs" style={styles.text}>
        <Text
          variant={balance < MIN_LONG_BALANCE ? 'display' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit
          testID={`balance-${currency}-amount`}
        >
          {amount}
        </Text>
        <Text variant="small" color="textSecondary">
          {unit}
        </Text>
      </Stack>
      <Stack flex={1} align="flex-end">
        <Artwork
          image={IMAGE_BY_CURRENCY[currency]}
          size={isShortWindow ? ARTWORK_SIZE.short : ARTWORK_SIZE.regular}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { minHeight: BALANCE_TILE_HEIGHT, flexDirection: 'row' },
  fullWidth: { minWidth: '100%' },
  text: { flexShrink: 1 },
});
