import { type OpenLink, Section } from './controls';
import type { PanelPhone } from './phones';

/** Shows the last text and the last file that the app passed to the share sheet. */
export function SharedSection({ phone, onOpenLink }: { phone: PanelPhone; onOpenLink: OpenLink }) {
  const text = phone.state.sharedTexts.at(-1);
  const file = phone.state.sharedFiles.at(-1);
  if (!text && !file) {
    return null;
  }
  const link = text?.match(/\w+:\/\/\S*\w/)?.[0];
  const otherName = phone.name === 'A' ? 'B' : 'A';

  return (
    <Section title={`Shared from phone ${phone.name}`}>
      {text && (
        <div className="message">
          <p>{text}</p>
          {link && (
            <button className="primary" onClick={() => onOpenLink(otherName, link)}>
              Open on phone {otherName}
            </button>
          )}
          <button onClick={() => navigator.clipboard.writeText(text)}>Copy text</button>
        </div>
      )}
      {file && (
        <div className="message">
          <a href={file.url} download={file.name}>
            {file.name}
          </a>
        </div>
      )}
    </Section>
  );
}
