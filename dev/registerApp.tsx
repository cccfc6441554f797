import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { previewDependencies } from './previewDependencies';

registerRootComponent(() => <App dependencies={previewDependencies} />);
