import Button from 'src/components/buttons/Button';
import {useSignOut} from 'src/hooks/auth/useSignOut';

/** For the screens from which Settings cannot be reached. */
const SignOutButton = () => {
  const {isSigningOut, confirmSignOut} = useSignOut();

  return (
    <Button
      label="Sign out"
      variant="text"
      busy={isSigningOut}
      onPress={confirmSignOut}
    />
  );
};

export default SignOutButton;
