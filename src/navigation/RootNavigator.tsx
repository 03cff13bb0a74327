import {NavigationContainer} from '@react-navigation/native';
import type {ComponentType} from 'react';

import Screen from 'src/components/ui/Screen';
import SheetProvider from 'src/contexts/SheetProvider';
import {useConnectionMonitor} from 'src/hooks/connection/useConnectionMonitor';
import {type AuthState, selectAuthState} from 'src/redux/accountSlice';
import {useAppSelector} from 'src/redux/hooks';
import {useNavigationTheme} from 'src/theme';

import ReconnectNavigator from './ReconnectNavigator';
import SetupNavigator from './SetupNavigator';
import SignedInNavigator from './SignedInNavigator';
import SignedOutNavigator from './SignedOutNavigator';
import AccountLoadingScreen from './screens/loading/AccountLoadingScreen';

const CONTENT_BY_AUTH_STATE: Record<AuthState, ComponentType> = {
  // Reading storage takes a few frames, so only the background is drawn.
  restoring: Screen,
  signedOut: SignedOutNavigator,
  loading: AccountLoadingScreen,
  setup: SetupNavigator,
  reconnect: ReconnectNavigator,
  signedIn: SignedInNavigator,
};

const RootNavigator = () => {
  const theme = useNavigationTheme();
  const authState = useAppSelector(selectAuthState);
  const Content = CONTENT_BY_AUTH_STATE[authState];
  useConnectionMonitor();

  // The key discards the previous state's open sheet and navigation history.
  return (
    <SheetProvider key={authState}>
      <NavigationContainer theme={theme}>
        <Content />
      </NavigationContainer>
    </SheetProvider>
  );
};

export default RootNavigator;
