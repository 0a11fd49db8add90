import type { ReactNode } from 'react';
import type { PanelPhone, PhoneName } from './phones';

export type OpenLink = (phoneName: PhoneName, url: string) => void;

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface SettingSwitchProps {
  phone: PanelPhone;
  setting: 'isOffline' | 'isCameraDenied' | 'isStoreUnavailable';
  label: string;
}

export function SettingSwitch({ phone, setting, label }: SettingSwitchProps) {
  return (
    <label className="row">
      <span>{label}</span>
      <input
        type="checkbox"
        role="switch"
        checked={phone.state.settings[setting]}
        onChange={event => phone.updateSettings({ [setting]: event.target.checked })}
      />
    </label>
  );
}
