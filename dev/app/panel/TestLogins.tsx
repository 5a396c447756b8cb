import { AuthStore } from '@third-exit/mobile/src/services/auth/authStore';
import { useState } from 'react';
import { TEST_LOGINS, type TestLogin } from '../../server/test-logins';
import { devAdapters } from '../devAdapters';

/** Stores a sign-in as the app does, then restarts the app on it. */
async function signIn({ phone, password }: TestLogin): Promise<void> {
  const auth = new AuthStore(devAdapters);
  await auth.signIn(await auth.logIn({ phone, password }));
  window.location.reload();
}

export function TestLogins() {
  const [error, setError] = useState<Error | null>(null);
  return (
    <>
      <h2>Test logins</h2>
      {TEST_LOGINS.map((login) => (
        <div key={login.phone} className="dev-row">
          <button onClick={() => signIn(login).catch(setError)}>{login.displayName}</button>
          <small>
            {login.phone} · {login.password}
          </small>
        </div>
      ))}
      {error && <p role="alert">{error.message}</p>}
    </>
  );
}
