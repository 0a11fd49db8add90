import { useState } from 'react';
import { DevPanel } from './DevPanel';
import { useInbox } from './InboxSection';
import { MailNotification } from './MailNotification';
import { PhoneFrame } from './PhoneFrame';
import { PHONE_NAMES, type PhoneName, usePhones } from './phones';

export interface LaunchLink {
  url: string;
  phoneName: PhoneName;
}

/** Two phones and the dev panel. In a narrow window, layout.css shows one of the three at a time. */
export function Preview({ launchLink }: { launchLink: LaunchLink | null }) {
  const { phones, errorMessage } = usePhones();
  const inbox = useInbox();
  const [selectedName, setSelectedName] = useState<PhoneName>(launchLink?.phoneName ?? 'A');
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const selectedPhone = phones.find(phone => phone.name === selectedName);

  function showPhone(name: PhoneName): void {
    setSelectedName(name);
    setIsPanelOpen(false);
  }

  return (
    <div className="preview" data-panel-open={isPanelOpen}>
      <nav className="switcher" aria-label="Preview">
        {PHONE_NAMES.map(name => (
          <button
            key={name}
            aria-pressed={name === selectedName && !isPanelOpen}
            onClick={() => showPhone(name)}
          >
            Phone {name}
          </button>
        ))}
        <button aria-pressed={isPanelOpen} onClick={() => setIsPanelOpen(!isPanelOpen)}>
          Dev panel
        </button>
      </nav>
      <main className="stage">
        {PHONE_NAMES.map(name => (
          <PhoneFrame
            key={name}
            name={name}
            state={phones.find(phone => phone.name === name)?.state}
            launchUrl={launchLink?.phoneName === name ? launchLink.url : undefined}
            isSelected={name === selectedName}
          />
        ))}
      </main>
      {selectedPhone && !isPanelOpen && (
        <MailNotification mails={inbox.items} phone={selectedPhone} />
      )}
      <DevPanel
        phones={phones}
        inbox={inbox}
        selectedName={selectedName}
        errorMessage={errorMessage}
        onSelectPhone={setSelectedName}
        onShowPhone={showPhone}
      />
    </div>
  );
}
