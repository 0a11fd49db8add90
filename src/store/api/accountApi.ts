import { baseApi, defineCallable } from './baseApi';

const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createProfile: build.mutation(defineCallable('createProfile')),
    deleteAccount: build.mutation(defineCallable('deleteAccount')),
  }),
});

export const { useCreateProfileMutation, useDeleteAccountMutation } = accountApi;
