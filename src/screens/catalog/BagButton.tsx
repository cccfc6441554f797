import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/design-system';
import { useOpenBag } from '../../hooks/useAddToBag';
import { useBagCount } from '../../hooks/useBag';

/** Reads the count itself, so that a bag edit does not render the screen around it. */
export function BagButton() {
  const { t } = useTranslation();
  const itemCount = useBagCount();
  const openBag = useOpenBag();
  return (
    <IconButton
      icon={ShoppingBag}
      label={t('bag.title')}
      badgeCount={itemCount}
      onPress={openBag}
      testID="header-bag"
    />
  );
}
