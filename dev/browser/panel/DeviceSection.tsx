import { type FormEvent, useState } from 'react';
import { type OpenLink, Section, SettingSwitch } from './controls';
import type { PanelPhone } from './phones';

export function DeviceSection({ phone, onOpenLink }: { phone: PanelPhone; onOpenLink: OpenLink }) {
  const [url, setUrl] = useState('');

  function submitLink(event: FormEvent): void {
    event.preventDefault();
    onOpenLink(phone.name, url.trim());
    setUrl('');
  }

  return (
    <Section title="Device">
      <SettingSwitch phone={phone} setting="isOffline" label="Offline" />
      <SettingSwitch phone={phone} setting="isCameraDenied" label="Camera permission refused" />
      <div className="row">
        <span>Close and reopen the app</span>
        <button onClick={() => phone.runAction(controls => controls.restart())}>Restart</button>
      </div>
      <form className="row" onSubmit={submitLink}>
        <input
          type="text"
          aria-label="Link to open"
          placeholder="Paste any link"
          required
          value={url}
          onChange={event => setUrl(event.target.value)}
        />
        <button>Open link</button>
      </form>
    </Section>
  );
}
