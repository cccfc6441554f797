import { fireEvent, render, screen } from '@testing-library/react-native';

import { Dialog } from '../Dialog';

function renderDialog({ isLoading = false } = {}) {
  const handlers = { onCancel: jest.fn(), onConfirm: jest.fn() };
  render(
    <Dialog
      isVisible
      title="Cancel this trial?"
      message="Cancelling is free."
      cancelLabel="Keep trial"
      confirmLabel="Cancel trial"
      isLoading={isLoading}
      {...handlers}
    />,
  );
  return handlers;
}

it('confirms with the second button', () => {
  const { onConfirm } = renderDialog();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel trial' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it("cancels for Android's back button", () => {
  const { onCancel } = renderDialog();

  fireEvent(screen.getByText('Cancel this trial?'), 'requestClose');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it("ignores Android's back button while the action runs", () => {
  const { onCancel } = renderDialog({ isLoading: true });

  fireEvent(screen.getByText('Cancel this trial?'), 'requestClose');

  expect(onCancel).not.toHaveBeenCalled();
});
