// The customer app's routes inside the push stand-in. Fast Refresh on the web needs this import first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { PushStandInProvider } from './push-stand-in-provider';

const routes = require.context('../../customer/src/app', true, /\.tsx$/);

function DevApp(): ReactNode {
  return (
    <PushStandInProvider>
      <ExpoRoot context={routes} />
    </PushStandInProvider>
  );
}

registerRootComponent(DevApp);
