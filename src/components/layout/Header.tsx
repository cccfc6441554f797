import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../theme';
import {
  Icon,
  IconButton,
  Row,
  ScalingPressable,
  Text,
} from '../design-system';
import { HeaderBar } from './HeaderBar';
import { ScreenContext } from './ScreenContext';

/** The header does not scroll, so larger text would take the content's space. */
const MAX_FONT_SCALE = 1.5;

export type HeaderProps = {
  title?: string;
  caption?: string;
  leftButton?: 'back' | 'close' | 'none';
  /** Replaces `navigation.goBack` as the action of the left button. */
  onBack?: () => void;
  /** Makes the title a button, with a chevron after the caption. */
  onTitlePress?: () => void;
  right?: ReactNode;
};

export function Header({
  title,
  caption,
  leftButton = 'back',
  onBack,
  onTitlePress,
  right,
}: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDark } = use(ScreenContext);
  const captionColor = isDark ? 'textInverseSecondary' : 'textSecondary';

  const titleContent = (
    <>
      {title ? (
        <Text
          role="heading"
          variant="heading"
          color={isDark ? 'textInverse' : 'text'}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
      ) : null}
      {caption ? (
        <Row gap="xs" justify="center">
          <Text
            variant="caption"
            color={captionColor}
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {caption}
          </Text>
          {onTitlePress && (
            <Icon
              icon={ChevronDown}
              color={captionColor}
              size={sizes.iconSmall}
            />
          )}
        </Row>
      ) : null}
    </>
  );

  return (
    <HeaderBar>
      <View style={styles.slot}>
        {leftButton !== 'none' && (
          <IconButton
            icon={leftButton === 'back' ? ChevronLeft : X}
            label={t(`common.${leftButton}`)}
            onPress={onBack ?? navigation.goBack}
            testID={`header-${leftButton}`}
          />
        )}
      </View>
      {onTitlePress ? (
        <ScalingPressable
          onPress={onTitlePress}
          testID="header-title"
          style={styles.title}
        >
          {titleContent}
        </ScalingPressable>
      ) : (
        <View style={styles.title}>{titleContent}</View>
      )}
      <View style={styles.slot}>{right}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  slot: { minWidth: sizes.touchTarget },
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
