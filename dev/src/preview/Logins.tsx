import type { Keychain } from '@rotalight/app/device/types';
import { testLogins } from '../testLogins';

const { employee, subcontractor, newStarter } = testLogins;

export function Logins({ keychain }: { keychain: Keychain }) {
  async function signInAs(email: string) {
    const response = await fetch(`/dev/sign-in/${email}`, { method: 'POST' });
    await keychain.write(await response.text());
    location.reload();
  }

  return (
    <section className="logins">
      <h2>Test logins</h2>
      {[employee, subcontractor, newStarter].map(({ title, email }) => (
        <p key={email}>
          <button onClick={() => void signInAs(email)}>{title}</button>
          {email}
        </p>
      ))}
    </section>
  );
}
