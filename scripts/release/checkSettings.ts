// Gradle and Xcode run this script before a release build.
import releaseSettings from '@/release-settings.json';

import { runScript } from '../runScript';
import { assertReleaseSettings } from './settings';

runScript(async () => assertReleaseSettings(releaseSettings));
