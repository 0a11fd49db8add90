import { CameraSection } from './CameraSection';
import { DeviceSection } from './DeviceSection';
import { type Inbox, InboxSection } from './InboxSection';
import { LoginsSection } from './LoginsSection';
import { type PanelPhone, PHONE_NAMES, type PhoneName } from './phones';
import { SharedSection } from './SharedSection';
import { StoreSection } from './StoreSection';

interface DevPanelProps {
  phones: PanelPhone[];
  inbox: Inbox;
  selectedName: PhoneName;
  errorMessage: string | null;
  onSelectPhone(name: PhoneName): void;
  /** Selects the phone and, in a narrow window, closes the panel. */
  onShowPhone(name: PhoneName): void;
}

export function DevPanel({
  phones,
  inbox,
  selectedName,
  errorMessage,
  onSelectPhone,
  onShowPhone,
}: DevPanelProps) {
  const selectedPhone = phones.find(phone => phone.name === selectedName);

  function openLink(name: PhoneName, url: string): void {
    phones.find(phone => phone.name === name)?.runAction(controls => controls.openLink(url));
    onShowPhone(name);
  }

  return (
    <aside className="panel" aria-label="Dev panel">
      <header>
        <h1>Tabaway preview</h1>
        <p>
          The phone app in your browser, on local emulators. No mail is sent and nothing is charged.
        </p>
      </header>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <LoginsSection phones={phones} onShowPhone={onShowPhone} />
      <InboxSection inbox={inbox} onOpenLink={openLink} />
      {phones.map(phone => (
        <SharedSection key={phone.name} phone={phone} onOpenLink={openLink} />
      ))}
      <CameraSection phones={phones} />
      <div className="segments">
        {PHONE_NAMES.map(name => (
          <button
            key={name}
            aria-pressed={name === selectedName}
            onClick={() => onSelectPhone(name)}
          >
            Controls for phone {name}
          </button>
        ))}
      </div>
      {selectedPhone && (
        <div key={selectedName}>
          <DeviceSection phone={selectedPhone} onOpenLink={openLink} />
          <StoreSection phone={selectedPhone} />
        </div>
      )}
    </aside>
  );
}
