import type { ReactNode } from 'react';

import { Stack, Text } from '../design-system';

type ScreenHeadingProps = { title: string; subtitle?: ReactNode };

/** The large title at the top of a screen's content. */
export function ScreenHeading({ title, subtitle }: ScreenHeadingProps) {
  return (
    <Stack gap="xs">
      <Text role="heading" variant="display">
        {title}
      </Text>
      {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
    </Stack>
  );
}
