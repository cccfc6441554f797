import './i18n';

import {
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider as DeviceSafeAreaProvider } from 'react-native-safe-area-context';

import { fonts } from './assets/fonts';
import { ErrorBoundary, SnackbarHost } from './components/feedback';
import { BottomBarProvider } from './components/layout';
import { DependenciesContext } from './context/DependenciesContext';
import { StoreProvider } from './context/StoreProvider';
import { navigationTheme } from './navigation/navigationTheme';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppDependencies } from './types/dependencies';

interface AppProps {
  dependencies: AppDependencies;
  initialNavigationState?: InitialState;
}

export function App({ dependencies, initialNavigationState }: AppProps) {
  const { SafeAreaProvider = DeviceSafeAreaProvider } = dependencies;
  const [areFontsLoaded, fontError] = useFonts(fonts);
  // After a font error, text falls back to the system font.
  const canRenderText = areFontsLoaded || fontError !== null;

  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="dark-content" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <DependenciesContext value={dependencies}>
            <StoreProvider>
              {canRenderText && (
                <AppContent initialState={initialNavigationState} />
              )}
            </StoreProvider>
          </DependenciesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ initialState }: { initialState?: InitialState }) {
  return (
    <ErrorBoundary>
      <BottomBarProvider>
        <SnackbarHost>
          <NavigationContainer
            initialState={initialState}
            theme={navigationTheme}
          >
            <RootNavigator />
          </NavigationContainer>
        </SnackbarHost>
      </BottomBarProvider>
    </ErrorBoundary>
  );
}
