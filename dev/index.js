import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';

import App from '../src/App';
import { createExpoGoServices } from './expoGoServices';
import { createPreviewServices } from './preview/previewServices';

const services = Platform.OS === 'web' ? createPreviewServices() : createExpoGoServices();

preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
