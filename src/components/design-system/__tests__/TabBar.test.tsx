import '../../../i18n';
import { fireEvent, render, screen } from '@testing-library/react-native';
import House from 'lucide-react-native/icons/house';

import { TabBar } from '../TabBar';

const items = [
  { key: 'home', label: 'Home', icon: House },
  { key: 'bag', label: 'Bag', icon: House, badgeCount: 4 },
];

it('marks only the active tab as selected', () => {
  render(<TabBar items={items} activeIndex={0} onSelect={jest.fn()} />);

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
    'Home',
  );
});

it("includes the badge count in the tab's name", () => {
  render(<TabBar items={items} activeIndex={0} onSelect={jest.fn()} />);

  expect(
    screen.getByRole('button', { name: 'Bag, 4 pieces' }),
  ).toBeOnTheScreen();
});

it('passes the index of the pressed tab to onSelect', () => {
  const onSelect = jest.fn();
  render(<TabBar items={items} activeIndex={0} onSelect={onSelect} />);

  fireEvent.press(screen.getByText('Bag'));

  expect(onSelect).toHaveBeenCalledWith(1);
});
