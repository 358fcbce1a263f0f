import { AppRegistry } from 'react-native';

import { createApp } from '@/App';
import { nativeDevice } from '@/device/native/nativeDevice';

import { name } from './app.json';

const Cordon = createApp(nativeDevice(process.env.CORDON_SERVER_URL));
AppRegistry.registerComponent(name, () => Cordon);
