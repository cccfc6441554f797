import '../../../i18n';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeField } from '../CodeField';

function changeCode(value: string, text: string) {
  const handlers = { onChangeText: jest.fn(), onComplete: jest.fn() };
  render(<CodeField label="Code" value={value} {...handlers} />);
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  return handlers;
}

it('completes on the sixth digit', () => {
  expect(changeCode('48291', '482917').onComplete).toHaveBeenCalledWith(
    '482917',
  );
});

it('does not complete on the fifth digit', () => {
  expect(changeCode('4829', '48291').onComplete).not.toHaveBeenCalled();
});

it('ignores a seventh digit', () => {
  expect(changeCode('482917', '4829170').onChangeText).not.toHaveBeenCalled();
});

it('deletes the last digit', () => {
  expect(changeCode('482917', '48291').onChangeText).toHaveBeenCalledWith(
    '48291',
  );
});

it.each(['482 917', ' 482-917\n', 'Valid for 5 minutes: 482917'])(
  'extracts the code from the pasted text %j',
  text => {
    expect(changeCode('', text).onChangeText).toHaveBeenCalledWith('482917');
  },
);

it('replaces typed digits with a pasted code', () => {
  expect(changeCode('11', '11482917').onChangeText).toHaveBeenCalledWith(
    '482917',
  );
});
