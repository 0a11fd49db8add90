import { useCallback, useEffect, useState } from 'react';
import type { PhoneControls, PhoneState } from '../phone/phoneControls';
import type { PhoneSettings } from '../phone/phoneSettings';
import { loadSignInRequester } from '../signInRequester';

const STATE_POLL_INTERVAL_MS = 300;

export const PHONE_NAMES = ['A', 'B'] as const;
export type PhoneName = (typeof PHONE_NAMES)[number];

/** A phone whose page has started, as the panel sees it. */
export interface PanelPhone {
  name: PhoneName;
  state: PhoneState;
  /** Runs `action`, and shows its error in the panel if it fails. */
  runAction(action: (controls: PhoneControls) => unknown): Promise<void>;
  updateSettings(changes: Partial<PhoneSettings>): void;
}

export function getFrameId(name: PhoneName): string {
  return `phone-${name}`;
}

export function getControls(name: PhoneName): PhoneControls | undefined {
  return document.querySelector<HTMLIFrameElement>(`#${getFrameId(name)}`)?.contentWindow?.phone;
}

export function findRequestingPhone(email: string): PhoneName {
  return PHONE_NAMES.find(name => name === loadSignInRequester(email)) ?? 'A';
}

/** Polls the phone pages, because a restart replaces a page together with its subscribers. */
export function usePhones(): { phones: PanelPhone[]; errorMessage: string | null } {
  const [states, setStates] = useState<Partial<Record<PhoneName, PhoneState>>>({});
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const refreshStates = useCallback(() => {
    for (const name of PHONE_NAMES) {
      const state = getControls(name)?.getState();
      if (state) {
        setStates(previousStates => ({ ...previousStates, [name]: state }));
      }
    }
  }, []);

  useEffect(() => {
    const timer = setInterval(refreshStates, STATE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshStates]);

  function createPanelPhone(name: PhoneName, state: PhoneState): PanelPhone {
    return {
      name,
      state,
      async runAction(action) {
        setErrorMessage(null);
        try {
          const controls = getControls(name);
          if (!controls) {
            throw new Error('The app is still starting.');
          }
          await action(controls);
        } catch (error) {
          setErrorMessage(`Phone ${name}: ${error}`);
        }
      },
      updateSettings(changes) {
        getControls(name)?.updateSettings(changes);
        refreshStates();
      },
    };
  }

  const phones = PHONE_NAMES.flatMap(name => {
    const state = states[name];
    return state ? [createPanelPhone(name, state)] : [];
  });
  return { phones, errorMessage };
}
