import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, View } from 'react-native';

import { renderWithStore } from '../../../test/renderWithStore';
import { DiscardChangesDialog } from '../../components/feedback';
import type { RootStackParamList } from '../../types/navigation';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';

const Stack = createNativeStackNavigator<RootStackParamList>();

function ListScreen() {
  const navigation = useNavigation();
  return (
    <Button title="Open" onPress={() => navigation.navigate('ChildForm')} />
  );
}

function FormScreen() {
  const navigation = useNavigation();
  const [isDirty, setIsDirty] = useState(false);
  const guard = useUnsavedChangesGuard(isDirty);

  return (
    <View testID="form">
      <Button title="Edit" onPress={() => setIsDirty(true)} />
      <Button title="Back" onPress={navigation.goBack} />
      <Button title="Save" onPress={guard.closeForm} />
      <DiscardChangesDialog guard={guard} />
    </View>
  );
}

async function openFormAndPress(...labels: string[]) {
  const { user } = await renderWithStore(
    <Stack.Navigator>
      <Stack.Screen name="Children" component={ListScreen} />
      <Stack.Screen name="ChildForm" component={FormScreen} />
    </Stack.Navigator>,
  );
  for (const label of ['Open', ...labels]) {
    await user.press(await screen.findByText(label));
  }
}

function queryForm() {
  return screen.queryByTestId('form', { includeHiddenElements: true });
}

it('leaves an unchanged form without a confirmation', async () => {
  await openFormAndPress('Back');

  expect(queryForm()).not.toBeOnTheScreen();
});

it('stays on a changed form when the user keeps editing', async () => {
  await openFormAndPress('Edit', 'Back', 'Keep editing');

  expect(queryForm()).toBeOnTheScreen();
});

it('leaves a changed form when the user discards the changes', async () => {
  await openFormAndPress('Edit', 'Back', 'Discard');

  await waitFor(() => expect(queryForm()).not.toBeOnTheScreen());
});

it('keeps the form mounted while its dialog closes', async () => {
  await openFormAndPress('Edit', 'Back', 'Discard');

  expect(queryForm()).toBeOnTheScreen();
});

it('leaves a saved form without a confirmation', async () => {
  await openFormAndPress('Edit', 'Save');

  expect(queryForm()).not.toBeOnTheScreen();
});
