import Bugsnag, { type Breadcrumb } from '@bugsnag/react-native';
import type { CrashReporter } from '../../types/device';

/** Console output and request URLs can contain receipt text and account identifiers. */
function isBreadcrumbAllowed({ type }: Breadcrumb): boolean {
  return type !== 'log' && type !== 'request';
}

/**
 * The native projects start Bugsnag only when `apiKey` is not empty, and `Bugsnag.start` throws
 * without the native client.
 */
export function startCrashReporter(apiKey: string): CrashReporter {
  if (apiKey === '') {
    return { reportError: (error, metadata = {}) => console.warn(error, metadata) };
  }
  Bugsnag.start({ onBreadcrumb: isBreadcrumbAllowed });
  return {
    reportError(error, metadata = {}) {
      Bugsnag.notify(error, event => event.addMetadata('details', metadata));
    },
  };
}
