import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { IncomingLink, InvitationLink, SignInLink } from '../../services/incomingLinks';
import { authApi } from '../api/authApi';

/** Links that wait to be handled. They belong to the phone, so they outlive a change of session. */
export interface LinksState {
  isRestored: boolean;
  /** The address that the last sign-in link was sent to. The link itself does not contain it. */
  signInEmail: string | null;
  /** A credential, so it is never written to storage. */
  signInLink: SignInLink | null;
  invitationLink: InvitationLink | null;
}

const initialState: LinksState = {
  isRestored: false,
  signInEmail: null,
  signInLink: null,
  invitationLink: null,
};

export const linksSlice = createSlice({
  name: 'links',
  initialState,
  reducers: {
    linksRestored(
      state,
      action: PayloadAction<{ signInEmail: string | null; joinCode: string | null }>,
    ) {
      const { signInEmail, joinCode } = action.payload;
      state.isRestored = true;
      state.signInEmail = signInEmail;
      // The link that launched the app is newer than the stored one.
      if (joinCode && !state.invitationLink) {
        state.invitationLink = { type: 'invitation', joinCode };
      }
    },
    linkReceived(state, { payload: link }: PayloadAction<IncomingLink>) {
      if (link.type === 'signIn') {
        state.signInLink = link;
      } else {
        state.invitationLink = link;
      }
    },
    signInEmailCleared(state) {
      state.signInEmail = null;
    },
    signInLinkCleared(state) {
      state.signInLink = null;
    },
    invitationLinkCleared(state) {
      state.invitationLink = null;
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(authApi.endpoints.sendSignInLink.matchFulfilled, (state, action) => {
        state.signInEmail = action.meta.arg.originalArgs;
        state.signInLink = null;
      })
      .addMatcher(authApi.endpoints.signInWithLink.matchFulfilled, state => {
        state.signInLink = null;
      }),
});

export const {
  linksRestored,
  linkReceived,
  signInEmailCleared,
  signInLinkCleared,
  invitationLinkCleared,
} = linksSlice.actions;
