import { useState } from 'react';
import type { SignInMail } from '../../standIns/inbox';
import { loadSignInRequester } from '../signInRequester';
import type { PanelPhone } from './phones';

interface MailNotificationProps {
  mails: SignInMail[];
  phone: PanelPhone;
}

/** Offers a signed-out phone its newest sign-in link. A narrow window has no room for the inbox. */
export function MailNotification({ mails, phone }: MailNotificationProps) {
  const [dismissedLink, setDismissedLink] = useState<string | null>(null);
  const mail = mails.find(({ email }) => loadSignInRequester(email) === phone.name);
  if (!mail || mail.link === dismissedLink || phone.state.signedInEmail !== null) {
    return null;
  }

  return (
    <div role="status" className="message notification">
      <p>
        New mail for <strong>{mail.email}</strong>
      </p>
      <button
        className="primary"
        onClick={() => phone.runAction(controls => controls.openLink(mail.link))}
      >
        Open the sign-in link
      </button>
      <button onClick={() => setDismissedLink(mail.link)}>Dismiss</button>
    </div>
  );
}
