import '../../../i18n';
import { render, screen } from '@testing-library/react-native';

import { fontFamilies } from '../../../theme';
import { RichText } from '../RichText';

it('renders the tagged part in bold', () => {
  render(
    <RichText i18nKey="common.countOfTotal" values={{ value: 6, total: 15 }} />,
  );

  expect(screen.getByText('6')).toHaveStyle({
    fontFamily: fontFamilies.semiBold,
  });
});

it('selects the plural form from count', () => {
  render(<RichText i18nKey="common.pieceCount" values={{ count: 1 }} />);

  expect(screen.getByText('1 piece')).toBeOnTheScreen();
});

it.each([
  '<b>x</b>',
  '{{x}}',
  '{{total}}',
  '$t(common.back)',
  "D'Souza",
  '&amp;',
  '$&',
])('shows the value "%s" as typed', text => {
  render(
    <RichText
      i18nKey="common.countOfTotal"
      values={{ value: text, total: text }}
    />,
  );

  expect(screen.getByText(`${text} of ${text}`)).toBeOnTheScreen();
});
