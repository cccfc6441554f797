import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { colors, sizes } from '../../theme';
import { Row } from './Row';
import { Text } from './Text';

const MARK_PATHS = [
  'M9.5 6.5C8.8 5.4 7.7 4.6 6.7 4C5.9 3.4 6.3 2.2 7.3 2.2C7.7 2.2 8.1 2.3 8.4 2.5C8.6 1.3 10.1 1 10.7 2C11.2 .8 12.8 .8 13.3 2C13.9 1 15.4 1.3 15.6 2.5C15.9 2.3 16.3 2.2 16.7 2.2C17.7 2.2 18.1 3.4 17.3 4C16.3 4.6 15.2 5.4 14.5 6.5Z',
  'M9.4 7.1H14.6A.8 .8 0 0 1 14.6 8.7H9.4A.8 .8 0 0 1 9.4 7.1Z',
  'M9.2 9.5C6.2 11 3.7 13.2 3.2 16C4.1 17.8 6.5 18 7.6 16.5C8.5 18.3 11 18.4 12 16.7C13 18.4 15.5 18.3 16.4 16.5C17.5 18 19.9 17.8 20.8 16C20.3 13.2 17.8 11 14.8 9.5H14.1C15 10.7 15.6 12.2 15.8 13.9C14.8 12.5 13.9 11 12.9 9.5H11.1C10.1 11 9.2 12.5 8.2 13.9C8.4 12.2 9 10.7 9.9 9.5Z',
  'M3.2 17.8C4.4 19 6.2 19.1 7.5 18.3C8.8 19.4 10.7 19.5 12 18.5C13.3 19.5 15.2 19.4 16.5 18.3C17.8 19.1 19.6 19 20.8 17.8C20.5 21.4 16.7 23 12 23C7.3 23 3.5 21.4 3.2 17.8Z',
];

type LogoProps = { hasWordmark?: boolean; isCompact?: boolean };

export function Logo({ hasWordmark, isCompact }: LogoProps) {
  const { t } = useTranslation();
  const size = isCompact ? sizes.iconMedium : 32;

  return (
    <Row accessible role="img" aria-label={t('common.appName')} gap="xs">
      <Svg width={size} height={size} viewBox="0 0 24 24">
        {MARK_PATHS.map(path => (
          <Path key={path} d={path} fill={colors.accent} />
        ))}
      </Svg>
      {hasWordmark && (
        <Text variant={isCompact ? 'label' : 'title'}>
          {t('common.appName')}
        </Text>
      )}
    </Row>
  );
}
