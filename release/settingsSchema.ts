import * as v from 'valibot';

function createFormatSchema(pattern: RegExp, expectedFormat: string) {
  return v.pipe(
    v.string(),
    v.regex(pattern, issue => `expected ${expectedFormat}, got ${issue.received}`),
  );
}

const applicationIdSchema = createFormatSchema(
  /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/,
  'a reverse domain name',
);

const linkDomainSchema = createFormatSchema(
  /^([a-z0-9-]+\.)+[a-z]{2,}$/,
  'a host name without a scheme',
);

const appEntries = {
  applicationId: applicationIdSchema,
  version: createFormatSchema(/^\d+\.\d+\.\d+$/, 'MAJOR.MINOR.PATCH'),
  buildNumber: v.pipe(v.number(), v.integer(), v.minValue(1)),
  firebase: v.object({
    projectId: createFormatSchema(
      /^(?!demo-)[a-z][a-z0-9-]{4,28}[a-z0-9]$/,
      'a Firebase project ID without the demo- prefix',
    ),
    apiKey: createFormatSchema(/^\S+$/, 'the apiKey of the Firebase web app'),
    appId: createFormatSchema(/^\d+:\d+:web:\w+$/, 'the appId of the Firebase web app'),
  }),
  linkDomain: linkDomainSchema,
  privacyPolicyUrl: createFormatSchema(/^(https:\/\/\S+)?$/, 'an https URL or an empty string'),
  bugsnagApiKey: createFormatSchema(/^[0-9a-f]{32}$/, '32 hexadecimal digits'),
};

const iosSchema = v.object({
  teamId: createFormatSchema(/^[A-Z0-9]{10}$/, 'a 10-character Apple team ID'),
  appStoreId: createFormatSchema(/^\d+$/, 'the numeric Apple ID of the app'),
});

const fingerprintSchema = createFormatSchema(
  /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
  'a colon-separated, upper-case SHA-256 fingerprint',
);

/** The settings that each build target requires. */
const TARGET_SCHEMAS = {
  android: v.object({
    ...appEntries,
    android: v.object({
      keystorePath: createFormatSchema(/\S/, 'the path of the upload keystore'),
      keyAlias: createFormatSchema(/\S/, 'the alias of the upload key'),
    }),
  }),
  ios: v.object({ ...appEntries, ios: v.pick(iosSchema, ['teamId']) }),
  hosting: v.object({
    applicationId: applicationIdSchema,
    linkDomain: linkDomainSchema,
    android: v.object({
      certificateFingerprints: v.pipe(
        v.array(fingerprintSchema),
        v.nonEmpty('expected at least one SHA-256 fingerprint'),
      ),
    }),
    ios: iosSchema,
  }),
};

export type BuildTarget = keyof typeof TARGET_SCHEMAS;
export type TargetSettings<Target extends BuildTarget> = v.InferOutput<
  (typeof TARGET_SCHEMAS)[Target]
>;

/** Throws an Error that lists every missing or malformed setting of `target`. */
export function parseSettings<Target extends BuildTarget>(
  target: Target,
  settings: unknown,
): TargetSettings<Target> {
  const result = v.safeParse(TARGET_SCHEMAS[target], settings);
  if (result.success) {
    return result.output;
  }
  const heading = `release/settings.json is not valid for ${target} (see docs/publishing.md):`;
  const details = result.issues.map(issue => `  ${v.getDotPath(issue)}: ${issue.message}`);
  throw new Error([heading, ...details].join('\n'));
}
