import { AppRegistry, Platform } from 'react-native';

import { createApp } from '@/App';
import { nativeDevice } from '@/device/native/nativeDevice';

import { name } from '../../app.json';
import { localPush } from './localPush';

// Where the Android emulator and the iOS simulator find the computer that they run on.
const host = Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1';
const serverUrl = process.env.CORDON_SERVER_URL || `http://${host}:4000`;

const Cordon = createApp({ ...nativeDevice(serverUrl), push: localPush(serverUrl) });
AppRegistry.registerComponent(name, () => Cordon);
