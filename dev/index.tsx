import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';
import {Platform} from 'react-native';

import App from 'src/App';
import {createAppStore} from 'src/redux/store';

import {devConfig} from './devConfig';
import {createDevServices} from './services/createDevServices';
import {emulateTouchScreen} from './services/emulateTouchScreen';

if (Platform.OS === 'web') emulateTouchScreen();

const dependencies = {config: devConfig, services: createDevServices()};
const store = createAppStore(dependencies);

registerRootComponent(() => <App {...dependencies} store={store} />);
