import { cpSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TargetSettings } from '../release/settingsSchema';

type HostingSettings = TargetSettings<'hosting'>;

function createAppleAssociation({ applicationId, ios }: HostingSettings) {
  return {
    applinks: {
      details: [
        {
          appIDs: [`${ios.teamId}.${applicationId}`],
          components: [{ '/': '/__/auth/links*' }, { '/': '/join/*' }],
        },
      ],
    },
  };
}

function createAssetLinks({ applicationId, android }: HostingSettings) {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: applicationId,
        sha256_cert_fingerprints: android.certificateFingerprints,
      },
    },
  ];
}

/** The settings schema allows no character in these values that HTML would need escaped. */
function renderPage({ applicationId, linkDomain, ios }: HostingSettings): string {
  return readFileSync(join(__dirname, 'public/index.html'), 'utf8')
    .replace('{{applicationId}}', applicationId)
    .replace('{{appStoreId}}', ios.appStoreId)
    .replace('{{linkDomain}}', linkDomain);
}

/** Replaces `outputDirectory` with the link page and the two app association files. */
export function buildSite(settings: HostingSettings, outputDirectory: string): void {
  rmSync(outputDirectory, { recursive: true, force: true });
  cpSync(join(__dirname, 'public'), outputDirectory, { recursive: true });
  cpSync(join(__dirname, '../assets/icon/mark.svg'), join(outputDirectory, 'mark.svg'));
  mkdirSync(join(outputDirectory, '.well-known'));

  const generatedFiles = {
    'index.html': renderPage(settings),
    '.well-known/apple-app-site-association': JSON.stringify(createAppleAssociation(settings)),
    '.well-known/assetlinks.json': JSON.stringify(createAssetLinks(settings)),
  };
  for (const [path, content] of Object.entries(generatedFiles)) {
    writeFileSync(join(outputDirectory, path), content);
  }
}
