import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import {
  Artwork,
  Card,
  Row,
  Stack,
  Text,
  TextButton,
} from '../../components/design-system';
import { Skeleton } from '../../components/feedback';
import { useDependencies } from '../../context/DependenciesContext';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useSnackbar } from '../../hooks/useSnackbar';

const HEIGHT_WITHOUT_ARTWORK = 188;
const ARTWORK_SIZE = { regular: 148, short: 80 };

interface ReferralCodeCardProps {
  code: string;
  /** What each party earns, as "100 coins and 10 gems". */
  reward: string;
}

export function ReferralCodeCard({ code, reward }: ReferralCodeCardProps) {
  const { t } = useTranslation();
  const { clipboard } = useDependencies();
  const showSnackbar = useSnackbar();
  const artworkSize = useArtworkSize();

  function copyCode() {
    clipboard.copyText(code);
    showSnackbar({ title: t('referrals.copied') });
  }

  return (
    <Card gap="lg">
      <Stack gap="xs" align="center">
        <Artwork image={images.referral} size={artworkSize} />
        <Text role="heading" variant="title" align="center">
          {t('referrals.headline', { reward })}
        </Text>
        <Text variant="small" color="textSecondary" align="center">
          {t('referrals.condition')}
        </Text>
      </Stack>
      <Card variant="white" radius="control" padding="sm">
        <Row
          canWrap
          justify="space-between"
          paddingHorizontal="sm"
          paddingVertical="xxs"
        >
          <Stack>
            <Text variant="caption" color="textSecondary">
              {t('referrals.code')}
            </Text>
            <Text
              // The spaces make a screen reader spell the code.
              aria-label={code.split('').join(' ')}
              variant="title"
              isCode
              testID="referrals-code"
            >
              {code}
            </Text>
          </Stack>
          <TextButton
            label={t('referrals.copy')}
            aria-label={t('referrals.copyLabel')}
            icon={Copy}
            onPress={copyCode}
            testID="referrals-copy"
          />
        </Row>
      </Card>
    </Card>
  );
}

export function ReferralCodeCardSkeleton() {
  const artworkSize = useArtworkSize();
  return (
    <Skeleton height={HEIGHT_WITHOUT_ARTWORK + artworkSize} radius="card" />
  );
}

function useArtworkSize(): number {
  return useIsShortWindow() ? ARTWORK_SIZE.short : ARTWORK_SIZE.regular;
}
