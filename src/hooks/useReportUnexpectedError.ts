import { type ErrorInfo, isErrorInfo, toErrorInfo } from '../../domain/protocol/errors';
import { useServices } from './useServices';

/** Returns a `toErrorInfo` that also sends an error without a code to the crash reporter. */
export function useReportUnexpectedError(operation: string): (cause: unknown) => ErrorInfo {
  const { crashReporter } = useServices();
  return cause => {
    if (cause instanceof Error && !isErrorInfo(cause)) {
      crashReporter.reportError(cause, { operation });
    }
    return toErrorInfo(cause);
  };
}
