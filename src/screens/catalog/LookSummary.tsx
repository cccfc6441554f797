import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AdaptiveRow, Row, Stack, Text } from '../../components/design-system';
import type { LookResponse } from '../../store/api';
import { spacing, typography } from '../../theme';
import { formatPaise } from '../../utils/money';
import { getFirstName } from '../../utils/text';

interface LookSummaryProps {
  title: string;
  look: LookResponse | undefined;
  childName: string | undefined;
}

export function LookSummary({ title, look, childName }: LookSummaryProps) {
  const { t } = useTranslation();
  const hasAvailablePieces = look !== undefined && look.piece_count > 0;

  return (
    <Stack gap="xxs" paddingVertical="lg">
      <AdaptiveRow align="flex-start">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {hasAvailablePieces && (
          <Text variant="title" style={styles.price}>
            {formatPaise(look.price_paise)}
          </Text>
        )}
      </AdaptiveRow>
      <Row canWrap justify="space-between" style={styles.details}>
        {look && childName ? (
          <Text variant="small" color="textSecondary">
            {t('catalog.look.availableCount', {
              count: look.piece_count,
              name: getFirstName(childName),
            })}
          </Text>
        ) : null}
        {hasAvailablePieces && (
          <Text variant="small" weight="semiBold" color="success">
            {t('catalog.look.freeToTry')}
          </Text>
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  price: { flexShrink: 0 },
  // Keeps its line while the look loads, so that the pieces below do not move.
  details: { minHeight: typography.small.lineHeight, columnGap: spacing.md },
});
