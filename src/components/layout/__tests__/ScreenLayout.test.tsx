import '../../../i18n';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { Snackbar } from '../../feedback/Snackbar';
import { ActionBar, BottomBarProvider, ScreenContent, ScreenLayout } from '..';

const Stack = createNativeStackNavigator();

function renderScreen({
  footer,
  tabBarHeight,
}: { footer?: ReactNode; tabBarHeight?: number } = {}) {
  render(
    <BottomBarProvider>
      <NavigationContainer
        initialState={{ routes: [{ name: 'First' }, { name: 'Second' }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="First">
            {() => <ScreenLayout variant="tab" title="First" />}
          </Stack.Screen>
          <Stack.Screen name="Second">
            {() => (
              <BottomTabBarHeightContext value={tabBarHeight}>
                <ScreenLayout title="Second" footer={footer}>
                  <ScreenContent testID="content">{null}</ScreenContent>
                </ScreenLayout>
              </BottomTabBarHeightContext>
            )}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
      <Snackbar title="Saved" onDismiss={jest.fn()} />
    </BottomBarProvider>,
  );
}

function fireLayout(testID: string, height: number) {
  fireEvent(screen.getByTestId(testID), 'layout', {
    nativeEvent: { layout: { height } },
  });
}

function scrollOverflowingContent(y: number) {
  fireLayout('content', 600);
  fireEvent(screen.getByTestId('content'), 'contentSizeChange', 390, 1000);
  fireEvent.scroll(screen.getByTestId('content'), {
    nativeEvent: { contentOffset: { y } },
  });
}

it('returns to the previous screen with the back button', () => {
  renderScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('heading')).toHaveTextContent('First');
});

it('positions the snackbar 8 dp above the action bar and the tab bar', () => {
  renderScreen({ footer: <ActionBar />, tabBarHeight: 110 });

  fireLayout('action-bar', 69);

  expect(screen.getByTestId('snackbar')).toHaveStyle({ bottom: 187 });
});

it('lowers the snackbar when a screen without bars gets the focus', () => {
  renderScreen({ footer: <ActionBar /> });
  fireLayout('action-bar', 111);

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByTestId('snackbar')).toHaveStyle({ bottom: 16 });
});

it('shows a divider while content continues under the tab bar', () => {
  renderScreen({ tabBarHeight: 110 });

  scrollOverflowingContent(100);

  expect(screen.getByTestId('tab-bar-divider')).toBeOnTheScreen();
});

it('hides the divider at the end of the content', () => {
  renderScreen({ tabBarHeight: 110 });

  scrollOverflowingContent(400);

  expect(screen.queryByTestId('tab-bar-divider')).toBeNull();
});
