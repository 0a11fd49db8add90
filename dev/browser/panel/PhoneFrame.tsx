import { type CSSProperties, useSyncExternalStore } from 'react';
import { formatPhonePath, type PhoneState } from '../phone/phoneControls';
import { getFrameId, PHONE_NAMES, type PhoneName } from './phones';

// In px. The frame is the 390×844 screen with its bezel; the rest is the panel, caption and gaps.
const FRAME_WIDTH = 410;
const FRAME_HEIGHT = 864;
const RESERVED_WIDTH = 450;
const RESERVED_HEIGHT = 64;
const MIN_SCALE = 0.6;

function getFrameScale(): number {
  const widthScale = (window.innerWidth - RESERVED_WIDTH) / (FRAME_WIDTH * PHONE_NAMES.length);
  const heightScale = (window.innerHeight - RESERVED_HEIGHT) / FRAME_HEIGHT;
  return Math.max(MIN_SCALE, Math.min(1, widthScale, heightScale));
}

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

interface PhoneFrameProps {
  name: PhoneName;
  state?: PhoneState;
  launchUrl?: string;
  isSelected: boolean;
}

export function PhoneFrame({ name, state, launchUrl, isSelected }: PhoneFrameProps) {
  const scale = useSyncExternalStore(subscribeToResize, getFrameScale);
  return (
    <figure
      className="phone"
      data-selected={isSelected}
      style={{ '--scale': scale } as CSSProperties}
    >
      <figcaption>
        <strong>Phone {name}</strong>
        <span className="truncated">
          {state ? (state.signedInEmail ?? 'Signed out') : 'Starting…'}
        </span>
        {state?.settings.isOffline && <span className="badge">Offline</span>}
      </figcaption>
      <div className="phone-slot">
        <div className="phone-bezel">
          <iframe
            id={getFrameId(name)}
            title={`Phone ${name}`}
            src={formatPhonePath(name, { link: launchUrl })}
          />
        </div>
      </div>
    </figure>
  );
}
