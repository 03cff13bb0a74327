import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';

import App from 'src/App';
import {createAppStore} from 'src/redux/store';

import {devConfig} from './devConfig';
import {createDevServices} from './services/createDevServices';

const dependencies = {config: devConfig, services: createDevServices()};
const store = createAppStore(dependencies);

registerRootComponent(() => <App {...dependencies} store={store} />);
