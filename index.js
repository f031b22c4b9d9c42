import { registerRootComponent } from 'expo';
import { createApp } from './src/App';
import { androidDevice } from './src/device';

registerRootComponent(createApp(androidDevice));
