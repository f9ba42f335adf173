import { useState, type ReactElement } from 'react';

import { TEST_LOGINS } from '../testLogins';
import { createPendingSession } from './pendingSession';

interface TestLoginButtonsProps {
  deviceId: string;
  onSignedIn: () => void;
}

export function TestLoginButtons({ deviceId, onSignedIn }: TestLoginButtonsProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function signInAs(email: string): void {
    setErrorMessage(null);
    createPendingSession(deviceId, email).then(onSignedIn, (error: Error) => setErrorMessage(error.message));
  }

  return (
    <>
      {TEST_LOGINS.map(({ email, name, description }) => (
        <button key={email} className="test-login" onClick={() => signInAs(email)}>
          <strong>{name}</strong> <small>{description}</small>
        </button>
      ))}
      {errorMessage && <small role="alert">The dev server refused the sign-in: {errorMessage}</small>}
    </>
  );
}
