import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppRuntime } from '../../src/appRuntime';
import { AppProviders } from '../../src/components/AppProviders';
import { OverlayHost } from '../../src/components/overlay/OverlayHost';
import { ActivePropertyContext } from '../../src/hooks/useActiveProperty';
import { renderRouteLayout } from '../../src/navigation/renderRouteLayout';
import { selectActiveProperty } from '../../src/store/selectors';

const Stack = createNativeStackNavigator();

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function PhoneFrame({ children }: PropsWithChildren) {
  return (
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      {children}
    </SafeAreaProvider>
  );
}

/** Renders `element` with a phone's size and safe area. */
export function renderOnPhone(element: ReactElement) {
  return renderAsync(element, { wrapper: PhoneFrame });
}

/**
 * Renders one screen or component without loading the other features.
 * `openedRoutes` collects the `{name, params}` of each route that it opens.
 */
export async function renderScreen(
  runtime: AppRuntime,
  Screen: ComponentType,
  params?: object,
) {
  const openedRoutes: { name?: string; params?: object }[] = [];
  await renderOnPhone(
    <AppProviders runtime={runtime}>
      <ActivePropertyContext
        value={selectActiveProperty(runtime.store.getState())}
      >
        <NavigationContainer
          onUnhandledAction={({ type, payload }: any) =>
            openedRoutes.push({
              name: payload?.name ?? type,
              params: payload?.params,
            })
          }
        >
          <OverlayHost>
            <Stack.Navigator
              screenOptions={{ headerShown: false }}
              screenLayout={renderRouteLayout}
            >
              <Stack.Screen
                name="ScreenUnderTest"
                component={Screen}
                initialParams={params}
              />
            </Stack.Navigator>
          </OverlayHost>
        </NavigationContainer>
      </ActivePropertyContext>
    </AppProviders>,
  );
  return { openedRoutes };
}
