// Keep this import first: it installs the URL and TextDecoder polyfills that Hermes needs.
import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { nativeDependencies } from './src/services/native/nativeDependencies';

function Root() {
  return <App dependencies={nativeDependencies} />;
}

registerRootComponent(Root);
