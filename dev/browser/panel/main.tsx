import { createRoot } from 'react-dom/client';
import { listSignInMails } from '../../standIns/inbox';
import { emulatorAddress } from '../previewAddress';
import { findRequestingPhone } from './phones';
import { type LaunchLink, Preview } from './Preview';

/** Treats any path as an app link: a sign-in link for the phone that requested it, others for B. */
async function readLaunchLink(): Promise<LaunchLink | null> {
  const { href, pathname } = window.location;
  if (pathname === '/' || pathname === '/index.html') {
    return null;
  }
  window.history.replaceState(null, '', '/');
  const mail = (await listSignInMails(emulatorAddress)).find(({ link }) => link === href);
  return { url: href, phoneName: mail ? findRequestingPhone(mail.email) : 'B' };
}

readLaunchLink().then(launchLink => {
  createRoot(document.getElementById('root') as HTMLElement).render(
    <Preview launchLink={launchLink} />,
  );
});
