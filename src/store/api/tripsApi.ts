import { baseApi, defineCallable } from './baseApi';

const tripsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createTrip: build.mutation(defineCallable('createTrip')),
    // A mutation, because a wrong code counts as a guess and a preview must never be cached.
    previewInvitation: build.mutation(defineCallable('previewInvitation')),
    joinTrip: build.mutation(defineCallable('joinTrip')),
    manageTrip: build.mutation(defineCallable('manageTrip')),
  }),
});

export const {
  useCreateTripMutation,
  usePreviewInvitationMutation,
  useJoinTripMutation,
  useManageTripMutation,
} = tripsApi;
