import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import { InfoCard, SectionHeader, Stack } from '../../components/design-system';
import { HorizontalScroll } from '../../components/layout';
import type { GiftResponse } from '../../store/api';
import { GiftCard } from './GiftCard';
import { RedeemGiftFlow, type RedemptionDraft } from './RedeemGiftFlow';

interface GiftCatalogProps extends Omit<RedemptionDraft, 'gift'> {
  gifts: GiftResponse[];
}

export function GiftCatalog({
  gifts,
  gemBalance,
  latestRedemptionId,
}: GiftCatalogProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<RedemptionDraft>();
  const [isRedeeming, setIsRedeeming] = useState(false);

  function startRedemption(gift: GiftResponse) {
    setDraft({ gift, gemBalance, latestRedemptionId });
    setIsRedeeming(true);
  }

  return (
    <Stack gap="md">
      <SectionHeader title={t('rewards.gifts.title')} />
      {gifts.length === 0 ? (
        <InfoCard
          image={images.gems}
          title={t('rewards.gifts.empty.title')}
          message={t('rewards.gifts.empty.message')}
          isCompact
        />
      ) : (
        <HorizontalScroll>
          {gifts.map(gift => (
            <GiftCard
              key={gift.id}
              gift={gift}
              gemBalance={gemBalance}
              onRedeem={() => startRedemption(gift)}
            />
          ))}
        </HorizontalScroll>
      )}
      {draft && (
        <RedeemGiftFlow
          draft={draft}
          isVisible={isRedeeming}
          onClose={() => setIsRedeeming(false)}
        />
      )}
    </Stack>
  );
}
