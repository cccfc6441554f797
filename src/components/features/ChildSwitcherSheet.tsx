import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useActiveChild } from '../../hooks/useActiveChild';
import { useAfterClose } from '../../hooks/useAfterClose';
import { childSelected } from '../../store/activeChild';
import { useListChildrenQuery } from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import { formatChildDetails } from '../../utils/children';
import {
  Avatar,
  BottomSheet,
  Button,
  RadioCard,
  Stack,
} from '../design-system';

interface ChildSwitcherSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function ChildSwitcherSheet({
  isVisible,
  onClose,
}: ChildSwitcherSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const children = useListChildrenQuery().data?.items ?? [];
  const activeChild = useActiveChild();
  const { runAfterClose, handleClosed } = useAfterClose();

  function selectChild(childId: string) {
    dispatch(childSelected(childId));
    onClose();
  }

  function handleAddPress() {
    runAfterClose(() => navigation.navigate('ChildForm'));
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('catalog.switcher.title')}
      onClose={onClose}
      onClosed={handleClosed}
      footer={
        <Button
          label={t('catalog.switcher.addChild')}
          icon={Plus}
          variant="subtle"
          onPress={handleAddPress}
          testID="switcher-add-child"
        />
      }
      testID="child-switcher-sheet"
    >
      <Stack
        role="radiogroup"
        aria-label={t('catalog.switcher.title')}
        gap="sm"
      >
        {children.map(child => {
          const isActive = child.id === activeChild?.id;
          return (
            <RadioCard
              key={child.id}
              title={child.name}
              subtitle={formatChildDetails(child)}
              leading={
                <Avatar
                  name={child.name}
                  tone={isActive ? 'accent' : 'neutral'}
                />
              }
              isSelected={isActive}
              onPress={() => selectChild(child.id)}
            />
          );
        })}
      </Stack>
    </BottomSheet>
  );
}
