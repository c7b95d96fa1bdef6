import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import App from './App';
import { createNativeServices } from './src/platform/createNativeServices';

// The launch screen stays until App calls services.hideLaunchScreen.
void preventAutoHideAsync();

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
