import { TEST_LOGINS } from '../../standIns/testLogins';
import { Section } from './controls';
import type { PanelPhone, PhoneName } from './phones';

interface LoginsSectionProps {
  phones: PanelPhone[];
  onShowPhone(name: PhoneName): void;
}

export function LoginsSection({ phones, onShowPhone }: LoginsSectionProps) {
  function signIn(phone: PanelPhone, email: string): void {
    phone.runAction(async controls => {
      await controls.signIn(email);
      onShowPhone(phone.name);
    });
  }

  return (
    <Section title="Test logins">
      <p className="hint">
        {phones.length === 0
          ? 'The phones are starting…'
          : 'One click signs in, with two sample trips.'}
      </p>
      {phones.map(phone => (
        <div key={phone.name} className="row">
          <span>Phone {phone.name}</span>
          {TEST_LOGINS.map(({ email, displayName }) => (
            <button
              key={email}
              title={email}
              aria-label={`Sign in as ${displayName} on phone ${phone.name}`}
              aria-pressed={phone.state.signedInEmail === email}
              onClick={() => signIn(phone, email)}
            >
              {displayName}
            </button>
          ))}
        </div>
      ))}
    </Section>
  );
}
