import { AppError } from '../../../domain/protocol/errors';
import {
  isSignInLink,
  sendSignInLink,
  signInWithLink,
} from '../../services/firebase/authentication';
import { baseApi, defineRequest } from './baseApi';

export const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    sendSignInLink: build.mutation(
      defineRequest(async ({ firebase, settings, operatingSystem }, email: string) => {
        await sendSignInLink(firebase.auth, settings, email, operatingSystem.getLanguageTag());
        return null;
      }),
    ),
    signInWithLink: build.mutation(
      defineRequest(async ({ firebase }, { email, url }: { email: string; url: string }) => {
        if (!isSignInLink(firebase.auth, url)) {
          throw new AppError('signInLinkInvalid', 'url is not a complete sign-in link');
        }
        await signInWithLink(firebase.auth, email, url);
        return null;
      }),
    ),
  }),
});

export const { useSendSignInLinkMutation, useSignInWithLinkMutation } = authApi;
