import type {FallbackProps} from 'react-error-boundary';

import ErrorArtwork from 'src/components/artwork/ErrorArtwork';
import Button from 'src/components/buttons/Button';
import OnboardingLayout from 'src/components/ui/OnboardingLayout';
import {signedOut} from 'src/redux/sessionSlice';
import {useActionListener} from 'src/redux/useActionListener';

import SignOutButton from '../settings/SignOutButton';

/** Replaces the app after a render error. Signing out clears the persisted state. */
const RecoveryScreen = ({resetErrorBoundary}: FallbackProps) => {
  useActionListener(signedOut.match, resetErrorBoundary);

  return (
    <OnboardingLayout
      background="cream"
      artwork={<ErrorArtwork />}
      title="Something went wrong"
      subtitle="Your mail is safe in Gmail. If this keeps happening, sign out and connect again."
      footer={
        <>
          <Button label="Try again" onPress={resetErrorBoundary} />
          <SignOutButton />
        </>
      }
    />
  );
};

export default RecoveryScreen;
