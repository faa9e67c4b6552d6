import '@/polyfills';
import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';

import { createPreviewDependencies } from './createPreviewDependencies';
import { installStrictGl } from './gl/installStrictGl';
import { installDatabaseLoader } from './installDatabaseLoader';
import { installFontScale } from './installFontScale';
import { installPaneClickGuard } from './installPaneClickGuard';
import { SampleLoader } from './samples/SampleLoader';

installStrictGl();
installDatabaseLoader();
installFontScale();
installPaneClickGuard();

const dependencies = createPreviewDependencies();

registerRootComponent(() => (
  <>
    <AppRoot dependencies={dependencies} />
    <SampleLoader dependencies={dependencies} />
  </>
));
