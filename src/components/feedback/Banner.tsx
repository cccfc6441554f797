import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radius, type Tone, tones } from '../../theme';
import {
  type Action,
  AdaptiveRow,
  Icon,
  type IconComponent,
  Row,
  Stack,
  Text,
  TextButton,
} from '../design-system';

const DEFAULT_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
};

export type BannerProps = {
  tone?: Tone;
  icon?: IconComponent;
  title: string;
  /** Shown below the title. */
  message?: string;
  /** Shown at the end of the title's line. */
  detail?: string;
  action?: Action;
  testID?: string;
};

export function Banner({
  tone = 'danger',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  detail,
  action,
  testID,
}: BannerProps) {
  const { foreground, background } = tones[tone];
  useAnnouncement(title, detail, message);

  return (
    <AdaptiveRow
      justify="flex-end"
      testID={testID}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Row
        accessible
        role="alert"
        align="flex-start"
        paddingVertical="md"
        style={[styles.content, styles.alert]}
      >
        <Icon icon={icon} color={foreground} />
        <Stack flex={1}>
          <Row canWrap justify="space-between" style={styles.content}>
            <Text variant="small" weight="semiBold" color={foreground}>
              {title}
            </Text>
            {detail ? (
              <Text variant="small" color={foreground}>
                {detail}
              </Text>
            ) : null}
          </Row>
          {message ? (
            <Text variant="small" color={foreground}>
              {message}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {action && <TextButton {...action} color={foreground} />}
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  banner: { rowGap: 0, paddingHorizontal: 14, borderRadius: radius.control },
  content: { columnGap: 10 },
  alert: { flexGrow: 1, flexShrink: 1 },
});
