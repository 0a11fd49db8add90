// Usage: node --import tsx release/checkSettings.ts android|ios|hosting
// Gradle, Xcode and `firebase deploy` run this before a release.
import * as v from 'valibot';
import settings from './settings.json';
import { parseSettings } from './settingsSchema';

try {
  parseSettings(v.parse(v.picklist(['android', 'ios', 'hosting']), process.argv[2]), settings);
} catch (error) {
  // Xcode lists output that starts with "error:" as a build error.
  console.error(`error: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
