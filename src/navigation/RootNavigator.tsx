import {NavigationContainer} from '@react-navigation/native';
import type {ComponentType} from 'react';

import Screen from 'src/components/ui/Screen';
import SheetProvider from 'src/contexts/SheetProvider';
import {useConnectionMonitor} from 'src/hooks/connection/useConnectionMonitor';
import {type AuthStatus, selectAuthStatus} from 'src/redux/accountSlice';
import {useAppSelector} from 'src/redux/hooks';
import {useNavigationTheme} from 'src/theme';

import ReconnectNavigator from './ReconnectNavigator';
import SetupNavigator from './SetupNavigator';
import SignedInNavigator from './SignedInNavigator';
import SignedOutNavigator from './SignedOutNavigator';
import AccountLoadingScreen from './screens/loading/AccountLoadingScreen';

const CONTENT_BY_AUTH_STATUS: Record<AuthStatus, ComponentType> = {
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
  const authStatus = useAppSelector(selectAuthStatus);
  const Content = CONTENT_BY_AUTH_STATUS[authStatus];
  useConnectionMonitor();

  // The key discards the previous state's open sheet and navigation history.
  return (
    <SheetProvider key={authStatus}>
      <NavigationContainer theme={theme}>
        <Content />
      </NavigationContainer>
    </SheetProvider>
  );
};

export default RootNavigator;
