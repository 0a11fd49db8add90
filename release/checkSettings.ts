// Usage: node --import tsx release/checkSettings.ts android|ios
// Gradle and Xcode run this before a release build.
import * as v from 'valibot';
import settings from './settings.json';
import { parseSettings } from './settingsSchema';

try {
  parseSettings(v.parse(v.picklist(['android', 'ios']), process.argv[2]), settings);
} catch (error) {
  // Xcode lists output that starts with "error:" as a build error.
  console.error(`error: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
