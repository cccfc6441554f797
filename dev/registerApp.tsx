import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { applyFontScale } from './applyFontScale';
import { DEFAULT_BROWSER_FONT_SIZE } from './constants';
import { previewDependencies } from './previewDependencies';

// The browser's font size setting stands in for the phone's text size setting.
const { fontSize } = getComputedStyle(document.documentElement);
applyFontScale(parseFloat(fontSize) / DEFAULT_BROWSER_FONT_SIZE);

registerRootComponent(() => <App dependencies={previewDependencies} />);
