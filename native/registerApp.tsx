import type { ComponentType, ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import appConfig from '@/app.json';
import type { Dependencies } from '@/dependencies';
import { systemClock } from '@/dependencies/systemClock';
import { createMediaStore } from '@/services/mediaStore';

import { Camera } from './camera/Camera';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { keyValueStore } from './keyValueStore';
import { narrator } from './narrator';
import { networkMonitor } from './networkMonitor';
import { permissions } from './permissions';
import { splashScreen } from './splashScreen';
import { VideoPlayer } from './VideoPlayer';
import { wakeLock } from './wakeLock';

type Backend = Pick<Dependencies, 'firebase' | 'supportLinks'>;

/** Registers `App` as the root component, with the phone adapters and the given `backend`. */
export function registerApp(
  App: ComponentType<{ dependencies: Dependencies }>,
  backend: Backend,
): void {
  const dependencies: Dependencies = {
    ...backend,
    Camera,
    VideoPlayer,
    permissions,
    narrator,
    documentPicker,
    fileSystem,
    keyValueStore,
    mediaStore: createMediaStore({ functions: backend.firebase.functions, fileSystem }),
    networkMonitor,
    splashScreen,
    wakeLock,
    clock: systemClock,
  };

  function Root(): ReactElement {
    return <App dependencies={dependencies} />;
  }
  AppRegistry.registerComponent(appConfig.name, () => Root);
}
