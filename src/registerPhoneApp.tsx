import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { type AppRuntime, createAppRuntime } from './appRuntime';
import type { AppDependencies } from './platform/AppDependencies';

/** The name that MainActivity.kt and AppDelegate.swift request. */
const ROOT_COMPONENT_NAME = 'Rankline';

/**
 * Both phone entries call this when the bundle loads, also when the system
 * starts the app without a screen.
 */
export function registerPhoneApp(dependencies: AppDependencies): AppRuntime {
  const runtime = createAppRuntime(dependencies);

  function Root(): ReactElement {
    return <App runtime={runtime} />;
  }

  AppRegistry.registerComponent(ROOT_COMPONENT_NAME, () => Root);
  return runtime;
}
