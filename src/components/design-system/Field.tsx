import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sizes } from '../../theme';
import { Bold } from './Bold';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export type FieldProps = {
  label: string;
  /** For a control under a heading that already names it. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  success?: string;
  /** Replaces `hint` and `success`. */
  error?: string;
};

/** The label above a form control and the message below it. */
export function Field({
  label,
  isLabelHidden,
  isOptional,
  children,
  ...messages
}: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Stack gap="tight">
      {!isLabelHidden && (
        <Text variant="small" color="textSecondary">
          <Bold>{label}</Bold>
          {isOptional && ` ${t('common.optional')}`}
        </Text>
      )}
      {children}
      <FieldMessage {...messages} />
    </Stack>
  );
}

function FieldMessage({
  hint,
  success,
  error,
}: Pick<FieldProps, 'error' | 'hint' | 'success'>) {
  const validationMessage = error || success;
  useAnnouncement(validationMessage);

  if (!validationMessage) {
    return hint ? (
      <Text variant="small" color="textSecondary">
        {hint}
      </Text>
    ) : null;
  }

  const color = error ? 'danger' : 'success';
  return (
    <Row
      accessible
      role={error ? 'alert' : 'status'}
      gap="sm"
      align="flex-start"
    >
      <Stack paddingTop="xxs">
        <Icon
          icon={error ? CircleAlert : CircleCheck}
          color={color}
          size={sizes.iconSmall}
        />
      </Stack>
      <Text variant="small" color={color}>
        {validationMessage}
      </Text>
    </Row>
  );
}
