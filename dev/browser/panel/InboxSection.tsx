import { listSignInMails, type SignInMail } from '../../standIns/inbox';
import { emulatorAddress } from '../previewAddress';
import { type OpenLink, Section } from './controls';
import { findRequestingPhone } from './phones';
import { usePolledList } from './usePolledList';

const MAX_VISIBLE_MAILS = 4;

export interface Inbox {
  /** Newest first. */
  items: SignInMail[];
  hasFailed: boolean;
}

const loadMails = () => listSignInMails(emulatorAddress);

export function useInbox(): Inbox {
  return usePolledList(loadMails);
}

export function InboxSection({ inbox, onOpenLink }: { inbox: Inbox; onOpenLink: OpenLink }) {
  const { items: mails, hasFailed } = inbox;
  const emptyText = hasFailed
    ? 'The emulators do not answer. Is npm run dev still running?'
    : 'Enter any address on a phone, and its sign-in link arrives here.';

  return (
    <Section title="Inbox">
      {mails.length === 0 && <p className="hint">{emptyText}</p>}
      {mails.slice(0, MAX_VISIBLE_MAILS).map(({ email, link }) => (
        <div key={link} className="message">
          <p>
            Sign-in link for <strong>{email}</strong>
          </p>
          <button className="primary" onClick={() => onOpenLink(findRequestingPhone(email), link)}>
            Open on phone {findRequestingPhone(email)}
          </button>
          <button onClick={() => navigator.clipboard.writeText(link)}>Copy link</button>
        </div>
      ))}
    </Section>
  );
}
