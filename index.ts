import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';
import {createElement} from 'react';

import App from 'src/App';
import {readAppConfig} from 'src/appConfig';
import {createAppStore} from 'src/redux/store';
import {nativeServices} from 'src/services/native/nativeServices';

const dependencies = {config: readAppConfig(), services: nativeServices};
const store = createAppStore(dependencies);

registerRootComponent(() => createElement(App, {...dependencies, store}));
