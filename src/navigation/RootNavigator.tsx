import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ActivePropertyContext } from '../hooks/useActiveProperty';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { useDependencies } from '../hooks/useDependencies';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { MainTabs } from './MainTabs';
import type { RootStackParamList } from './types';
import { useStackOptions } from './useStackOptions';
import { useRootViewModel } from './viewmodel/useRootViewModel';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { hasAccount, activeProperty, navigationKey } = useRootViewModel();
  const { splashScreen } = useDependencies();
  const screenOptions = useStackOptions();
  useAppLifecycle();

  return (
    <ActivePropertyContext value={activeProperty}>
      <NavigationContainer onReady={() => splashScreen.hide()}>
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Group navigationKey={navigationKey}>
            {!hasAccount && (
              <Stack.Screen name="Welcome" component={WelcomeScreen} />
            )}
            {hasAccount && activeProperty && (
              <Stack.Screen name="Main" component={MainTabs} />
            )}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </ActivePropertyContext>
  );
}
