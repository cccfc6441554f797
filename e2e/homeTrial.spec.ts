import {
  answerPaymentSheet,
  expect,
  generatePhone,
  pressButton,
  RIDER_PHONE,
  scanQrCode,
  test,
} from './support';
import {
  confirmBooking,
  fillAddressForm,
  selectTomorrowSlot,
} from './support/bookingSteps';
import { openLook, openOccasion } from './support/browsing';
import { fillChildForm } from './support/childSteps';
import { decodeQrCode } from './support/decodeQrCode';
import { openListedTrial } from './support/riderSteps';
import { completeOnboarding, signIn } from './support/signInSteps';

const PARENT_NAME = 'Lakshmi Menon';

test('a home trial runs from sign-in to the receipt', async ({ openApp }) => {
  const parentPage = await openApp();
  const riderPage = await openApp();

  await test.step('the parent signs in and adds a child', async () => {
    await signIn(parentPage, generatePhone());
    await completeOnboarding(parentPage, PARENT_NAME);
    await fillChildForm(parentPage, {
      name: 'Anaya',
      ageMonths: 42,
      gender: 'Girl',
    });
    await pressButton(parentPage, 'Save');
  });

  await test.step('the parent puts five pieces in the Trial Bag', async () => {
    await openOccasion(parentPage, 'partywear');
    await openLook(parentPage, 'Stardust Twirl');
    await pressButton(parentPage, 'Add to Trial Bag: Pearl Button Top');
    await pressButton(parentPage, 'Add to Trial Bag: Stardust Tulle Skirt');
    await parentPage.getByLabel('Also try 4-5Y: Pearl Button Top').check();
    await parentPage.getByLabel('Also try 2-3Y: Stardust Tulle Skirt').check();
    await parentPage.getByLabel('Also try 4-5Y: Stardust Tulle Skirt').check();
    await pressButton(parentPage, 'View Trial Bag');
    await expect(parentPage.getByTestId('bag-count')).toHaveText('5 of 15');
  });

  await test.step('the parent books', async () => {
    await pressButton(parentPage, 'Book trial');
    await pressButton(parentPage, 'Add an address');
    await fillAddressForm(parentPage, {
      label: 'Home',
      line1: '204, Palm Court',
      area: 'Indiranagar',
      pincode: '560038',
    });
    await pressButton(parentPage, 'Save');
    await selectTomorrowSlot(parentPage);
    await confirmBooking(parentPage);
    await expect(parentPage.getByTestId('booking-status-card')).toContainText(
      'Your trial is booked',
    );
  });

  await test.step('the rider arrives, marks two pieces as kept and shows the QR', async () => {
    await signIn(riderPage, RIDER_PHONE);
    await openListedTrial(riderPage, PARENT_NAME);
    await pressButton(riderPage, 'Start trip');
    await riderPage.getByTestId('dialog-confirm').click();
    await pressButton(riderPage, 'Arrived');
    const marks = ['Kept', 'Kept', 'Returned', 'Returned', 'Returned'];
    for (const [index, mark] of marks.entries()) {
      await riderPage.getByRole('radio', { name: mark }).nth(index).click();
    }
    await pressButton(riderPage, 'Generate payment QR');
    await expect(riderPage.getByTestId('rider-amount')).toHaveText('₹2,099');
  });

  await test.step('the parent scans, pays and sees the receipt', async () => {
    await pressButton(parentPage, "Scan rider's QR");
    await scanQrCode(parentPage, await decodeQrCode(riderPage));
    await pressButton(parentPage, 'Pay ₹2,099');
    await answerPaymentSheet(parentPage, 'Succeed');
    await expect(parentPage.getByTestId('receipt-amount')).toHaveText(
      '₹2,099 paid',
    );
  });

  await test.step('the rider sees the payment and closes the trial', async () => {
    await expect(riderPage.getByTestId('rider-paid')).toContainText('₹2,099');
    await pressButton(riderPage, 'Close trial');
    await pressButton(parentPage, 'Done');
    await expect(parentPage.getByTestId('booking-status-card')).toContainText(
      'Completed',
    );
  });
});
