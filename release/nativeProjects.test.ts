import { readdirSync, readFileSync } from 'node:fs';
import { name as appName } from '../app.json';
import { INTERFACE_LANGUAGES } from '../domain/languages';

const readText = path => readFileSync(path, 'utf8');

const xcodeProject = readText('ios/Tabaway.xcodeproj/project.pbxproj');
const infoPlist = readText('ios/Tabaway/Info.plist');
const fontFiles = readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'));

test.each(fontFiles)('iOS bundles and registers the font %s', fontFile => {
  expect(xcodeProject).toContain(`${fontFile} in Resources`);
  expect(infoPlist).toContain(`<string>${fontFile}</string>`);
});

test.each(INTERFACE_LANGUAGES)('iOS has every permission text in %s', language => {
  const stringsPath = `Tabaway/${language}.lproj/InfoPlist.strings`;
  const keyPattern = /NS\w+UsageDescription/g;
  expect(xcodeProject).toContain(stringsPath);
  expect(readText(`ios/${stringsPath}`).match(keyPattern)).toEqual(infoPlist.match(keyPattern));
});

test('pod install generates exactly the build settings that Xcode references', () => {
  const findSettingNames = text => new Set(text.match(/TABAWAY_\w+/g));
  const references = [
    xcodeProject,
    infoPlist,
    readText('ios/Tabaway/Tabaway.entitlements'),
    readText('ios/scripts/check-release-settings.sh'),
  ].join('\n');
  expect(findSettingNames(readText('ios/scripts/release_settings.rb'))).toEqual(
    findSettingNames(references),
  );
});

test.each([
  'android/app/src/main/java/app/tabaway/MainActivity.kt',
  'ios/Tabaway/AppDelegate.swift',
])('%s starts the component named in app.json', path => {
  expect(readText(path)).toContain(`"${appName}"`);
});
