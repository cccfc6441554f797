import { useTranslation } from 'react-i18next';

import { OfferCard, RichText } from '../../components/design-system';
import { Skeleton } from '../../components/feedback';
import { HorizontalScroll } from '../../components/layout';
import { useDependencies } from '../../context/DependenciesContext';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { OfferResponse } from '../../store/api';
import { formatShortDate, getToday } from '../../utils/dates';
import { formatPaise } from '../../utils/money';

const CARD_HEIGHT = 64;

export function OfferStrip({ offers }: { offers: OfferResponse[] }) {
  const { t } = useTranslation();
  const { clipboard } = useDependencies();
  const showSnackbar = useSnackbar();
  // The list saved for offline use can hold offers that have ended since.
  const activeOffers = offers.filter(offer => offer.valid_to >= getToday());

  function copyCode({ code, valid_to }: OfferResponse) {
    clipboard.copyText(code);
    showSnackbar({
      title: t('home.offers.copied', { code }),
      message: t('home.offers.copiedMessage', {
        date: formatShortDate(valid_to),
      }),
    });
  }

  if (activeOffers.length === 0) {
    return null;
  }
  return (
    <HorizontalScroll>
      {activeOffers.map(offer => (
        <OfferCard
          key={offer.code}
          title={t(`home.offers.${offer.kind}`, { percent: offer.percent })}
          subtitle={
            <RichText
              i18nKey="home.offers.terms"
              values={{
                amount: formatPaise(offer.max_off_paise),
                code: offer.code,
              }}
            />
          }
          onPress={() => copyCode(offer)}
          testID="home-offer"
        />
      ))}
    </HorizontalScroll>
  );
}

export function OfferStripSkeleton() {
  return <Skeleton height={CARD_HEIGHT} />;
}
