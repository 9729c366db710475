import { registerRootComponent } from 'expo';

import { createNativeServices } from '@/native/create-native-services';
import { Root } from '@/root';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built.');

const services = createNativeServices(apiUrl);

registerRootComponent(() => <Root services={services} />);
