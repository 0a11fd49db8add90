/* eslint-env browser */
import { MESSAGES } from './messages.js';

const JOIN_PATH_PATTERN = /^\/join\/([A-Z2-9]{6})\/?$/i;
const COPY_FEEDBACK_MS = 2000;

const language =
  navigator.languages.map(tag => tag.split('-')[0]).find(subtag => subtag in MESSAGES) ?? 'en';
const messages = MESSAGES[language];

function showElement(id) {
  document.getElementById(id).hidden = false;
}

function setTitle(title) {
  document.getElementById('title').textContent = title;
  document.title = `${title} – Tabaway`;
}

function bindCopyButton(id, text) {
  const button = document.getElementById(id);
  const label = button.textContent;
  button.addEventListener('click', async () => {
    try {
      await navigator.clipboard.writeText(text);
      button.textContent = messages.copied;
    } catch {
      button.textContent = messages.copyFailed;
    }
    setTimeout(() => (button.textContent = label), COPY_FEEDBACK_MS);
  });
}

function renderInvitation() {
  const joinCode = JOIN_PATH_PATTERN.exec(location.pathname)?.[1].toUpperCase();
  if (!joinCode) {
    setTitle(messages.invalidInvitationTitle);
    showElement('invalid-invitation');
    return;
  }
  setTitle(messages.invitationTitle);
  document.getElementById('code').textContent = joinCode;
  // An https link to the current host would stay in the browser.
  document.getElementById('open-app').href = `tabaway://join/${joinCode}`;
  bindCopyButton('copy-code', joinCode);
  showElement('invitation');
  showElement('install-help');
}

/**
 * Firebase redirects here when a sign-in link is opened in a browser. The link is a credential, so
 * it is not passed through the tabaway:// scheme, which any app can register.
 */
function renderSignIn() {
  setTitle(messages.signInTitle);
  bindCopyButton('copy-link', location.href);
  showElement('sign-in');
}

document.documentElement.lang = language;
for (const element of document.querySelectorAll('[data-message]')) {
  element.textContent = messages[element.dataset.message];
}

if (new URLSearchParams(location.search).get('mode') === 'signIn') {
  renderSignIn();
} else if (location.pathname.startsWith('/join')) {
  renderInvitation();
} else {
  setTitle(messages.homeTitle);
}
