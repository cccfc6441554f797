import { useTranslation } from 'react-i18next';

import {
  Avatar,
  ListRow,
  Stack,
  StatusChip,
} from '../../components/design-system';
import type { ReferralResponse } from '../../store/api';

interface ReferralRowProps {
  referral: ReferralResponse;
  reward: string;
}

export function ReferralRow({ referral, reward }: ReferralRowProps) {
  const { t } = useTranslation();
  const isRewarded = referral.status === 'rewarded';

  return (
    <Stack accessible testID="referral-row">
      <ListRow
        leading={<Avatar name={referral.first_name} size="sm" />}
        title={referral.first_name}
        subtitle={isRewarded ? reward : t('referrals.list.noOrder')}
        trailing={
          <StatusChip
            label={t(`referrals.list.status.${referral.status}`)}
            tone={isRewarded ? 'success' : 'neutral'}
          />
        }
      />
    </Stack>
  );
}
