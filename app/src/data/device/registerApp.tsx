import type { ComponentType, ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { Services } from '../../domain/services';
import { createServices } from '../createServices';
import { createPhoneDevice } from './phoneDevice';
import { readSettings } from './settings';

// MainActivity.kt and SceneDelegate.swift start the component of this name.
const COMPONENT_NAME = 'Kwian';

/** Makes `App`, with the phone's real services, what the native shell starts. */
export function registerApp(App: ComponentType<{ services: Services }>): void {
  const settings = readSettings();
  const services = createServices({
    apiUrl: settings.apiUrl,
    device: createPhoneDevice(settings),
  });
  const Root = (): ReactElement => (
    <KeyboardProvider>
      <App services={services} />
    </KeyboardProvider>
  );
  AppRegistry.registerComponent(COMPONENT_NAME, () => Root);
}
