import { DEV_DIRECTORY } from './directories';
import { runExpo } from './expo';

// Exports the browser preview that the Chromium tests load.
runExpo(DEV_DIRECTORY, ['export', '--platform', 'web', '--no-minify']);
