import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { OverlayHost } from '../components/overlay/OverlayHost';
import { StorageNotice } from '../components/StorageNotice';
import { ActivePropertyContext } from '../hooks/useActiveProperty';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { PropertyPickerScreen } from '../screens/PropertyPicker/PropertyPickerScreen';
import { AccountScreen } from '../screens/Settings/AccountScreen';
import { ReportLinksScreen } from '../screens/Sharing/ReportLinksScreen';
import { ShareReportScreen } from '../screens/Sharing/ShareReportScreen';
import { VerificationGuideScreen } from '../screens/VerificationGuide/VerificationGuideScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { MainTabs } from './MainTabs';
import { renderRouteLayout } from './renderRouteLayout';
import type { RootStackParamList } from './types';
import { useNavigationTheme } from './useNavigationTheme';
import { useSplashHiding } from './useSplashHiding';
import { useStackOptions } from './useStackOptions';
import { useDeepLinks } from './viewmodel/useDeepLinks';
import { useRootViewModel } from './viewmodel/useRootViewModel';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { hasAccount, activeProperty, navigationKey, mainParams } =
    useRootViewModel();
  const screenOptions = useStackOptions();
  const theme = useNavigationTheme();
  useAppLifecycle();
  useDeepLinks();
  useSplashHiding();

  return (
    <ActivePropertyContext value={activeProperty}>
      <NavigationContainer theme={theme}>
        <OverlayHost>
          <Stack.Navigator
            screenOptions={screenOptions}
            screenLayout={renderRouteLayout}
          >
            <Stack.Group navigationKey={navigationKey}>
              {!hasAccount && (
                <Stack.Screen name="Welcome" component={WelcomeScreen} />
              )}
              {hasAccount && activeProperty && (
                <Stack.Screen
                  name="Main"
                  component={MainTabs}
                  initialParams={mainParams}
                />
              )}
              {hasAccount && (
                <Stack.Screen
                  name="PropertyPicker"
                  component={PropertyPickerScreen}
                />
              )}
              <Stack.Screen
                name="VerificationGuide"
                component={VerificationGuideScreen}
              />
              <Stack.Screen name="Account" component={AccountScreen} />
              <Stack.Screen
                name="Paywall"
                component={PaywallScreen}
                options={{ animation: 'slide_from_bottom' }}
              />
              <Stack.Screen name="Privacy" component={PrivacyScreen} />
              {activeProperty && (
                <>
                  <Stack.Screen
                    name="ShareReport"
                    component={ShareReportScreen}
                  />
                  <Stack.Screen
                    name="ReportLinks"
                    component={ReportLinksScreen}
                  />
                </>
              )}
            </Stack.Group>
          </Stack.Navigator>
          <StorageNotice />
        </OverlayHost>
      </NavigationContainer>
    </ActivePropertyContext>
  );
}
