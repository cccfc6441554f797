import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/design-system';
import { SignOutDialog } from '../../components/features/SignOutDialog';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedMarks } from '../../store/markQueue';

export function SignOutButton() {
  const { t } = useTranslation();
  const unsentCount = useAppSelector(selectQueuedMarks).length;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon={LogOut}
        label={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
        testID="rider-sign-out"
      />
      <SignOutDialog
        isVisible={isConfirming}
        message={
          unsentCount > 0
            ? t('rider.signOut.unsentMarks', { count: unsentCount })
            : t('rider.signOut.message')
        }
        hasUnsentEdits={unsentCount > 0}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
