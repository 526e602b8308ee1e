import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/App';
import { createReleaseServices } from '@/services/releaseServices';

void preventAutoHideAsync();

const services = createReleaseServices();
registerRootComponent(() => createElement(App, { services }));
