import '@/polyfills';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createDeviceDependencies } from '@/device/createDeviceDependencies';

const dependencies = createDeviceDependencies();

registerRootComponent(() => <AppRoot dependencies={dependencies} />);
