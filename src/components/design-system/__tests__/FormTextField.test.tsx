import '../../../i18n';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../Button';
import { FormTextField } from '../FormTextField';

function CodeForm({ onSubmit }: { onSubmit?: (code: string) => void }) {
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label="Code"
        rules={{ required: 'Enter a code' }}
        formatText={text => text.toUpperCase()}
      />
      <Button
        label="Save"
        onPress={handleSubmit(({ code }) => onSubmit?.(code))}
      />
    </>
  );
}

it('submits the formatted text', async () => {
  const onSubmit = jest.fn();
  render(<CodeForm onSubmit={onSubmit} />);

  fireEvent.changeText(screen.getByLabelText('Code'), 'party15');
  fireEvent.press(screen.getByText('Save'));

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith('PARTY15'));
});

it('shows the message of a failed rule', async () => {
  render(<CodeForm />);

  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a code');
});

it('announces the message of a failed rule', async () => {
  const announce = jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mockClear();
  render(<CodeForm />);

  fireEvent.press(screen.getByText('Save'));

  await waitFor(() => expect(announce).toHaveBeenCalledWith('Enter a code'));
});
