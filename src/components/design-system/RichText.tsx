import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';

import { Bold } from './Bold';

type RichTextProps = {
  i18nKey: ParseKeys;
  values?: Record<string, string | number>;
};

/**
 * A translation with `<b>` spans, styled by the enclosing `Text`. Unlike `Trans`,
 * it parses the tags before it inserts `values`, so a value is never read as markup.
 */
export function RichText({ i18nKey, values = {} }: RichTextProps) {
  const { t, i18n } = useTranslation();
  const template: string = t(i18nKey, { ...values, skipInterpolation: true });
  const segments = template
    .split(/<\/?b>/)
    .map(segment =>
      i18n.services.interpolator.interpolate(
        segment,
        values,
        i18n.language,
        {},
      ),
    );

  return (
    <NativeText>
      {segments.map((segment, index) =>
        index % 2 === 0 ? segment : <Bold key={index}>{segment}</Bold>,
      )}
    </NativeText>
  );
}
