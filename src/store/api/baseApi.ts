import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '../../../domain/protocol/callables';
import { type ErrorInfo, toErrorInfo } from '../../../domain/protocol/errors';
import { callFunction } from '../../services/firebase/callFunction';
import type { Services } from '../../services/services';
import type { SessionState } from '../slices/sessionSlice';

/** Requests that need a connection and an answer. Everything else goes through the outbox. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<ErrorInfo>(),
  endpoints: () => ({}),
});

type QueryResult<Result> = { data: Result } | { error: ErrorInfo };

/** Builds an endpoint that fails at once when offline, and reports unexpected errors. */
export function defineRequest<Argument, Result>(
  sendRequest: (services: Services, argument: Argument) => Promise<Result>,
) {
  return {
    async queryFn(argument: Argument, api: BaseQueryApi): Promise<QueryResult<Result>> {
      const { services } = api.extra as { services: Services };
      const getSession = () => (api.getState() as { session: SessionState }).session;
      const { isOnline, account: sender } = getSession();
      if (!isOnline) {
        return { error: { code: 'offline' } };
      }
      try {
        const data = await sendRequest(services, argument);
        // A late reply must not reach the account that signed in after its sender signed out.
        const { account } = getSession();
        const isForAnotherAccount = sender && account && account.userId !== sender.userId;
        return isForAnotherAccount ? { error: { code: 'unauthenticated' } } : { data };
      } catch (error) {
        const errorInfo = toErrorInfo(error);
        if (errorInfo.code === 'unknown' && error instanceof Error) {
          services.crashReporter.reportError(error, { endpoint: api.endpoint });
        }
        return { error: errorInfo };
      }
    },
  };
}

export function defineCallable<Name extends CallableName>(name: Name) {
  return defineRequest<CallableRequest<Name>, CallableResponse<Name>>((services, request) =>
    callFunction(services.firebase.functions, name, request),
  );
}
