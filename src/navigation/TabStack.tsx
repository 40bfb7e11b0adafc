import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertsScreen } from '../screens/Alerts/AlertsScreen';
import { PastAlertsScreen } from '../screens/Alerts/PastAlertsScreen';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { IndexScreen } from '../screens/Index/IndexScreen';
import { InspectionScreen } from '../screens/Index/InspectionScreen';
import { SitemapPagesScreen } from '../screens/Index/SitemapPagesScreen';
import { SitemapScreen } from '../screens/Index/SitemapScreen';
import { BreakdownScreen } from '../screens/Queries/BreakdownScreen';
import { ClickChangesScreen } from '../screens/Queries/ClickChangesScreen';
import { DimensionDetailScreen } from '../screens/Queries/DimensionDetailScreen';
import { QueriesScreen } from '../screens/Queries/QueriesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SpeedReportScreen } from '../screens/Tools/SpeedReportScreen';
import { ToolsScreen } from '../screens/Tools/ToolsScreen';
import { WidgetScreen } from '../screens/Widget/WidgetScreen';
import { renderRouteLayout } from './renderRouteLayout';
import type { TabStackParamList } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<TabStackParamList>();

interface TabStackProps {
  rootRouteName: keyof TabStackParamList;
}

export function TabStack({ rootRouteName }: TabStackProps): ReactElement {
  return (
    <View testID="tab-content" style={StyleSheet.absoluteFill}>
      <Stack.Navigator
        initialRouteName={rootRouteName}
        screenOptions={useStackOptions()}
        screenLayout={renderRouteLayout}
      >
        <Stack.Screen name="Dashboard" component={DashboardScreen} />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="PastAlerts" component={PastAlertsScreen} />
        <Stack.Screen name="Index" component={IndexScreen} />
        <Stack.Screen name="Inspection" component={InspectionScreen} />
        <Stack.Screen name="Sitemap" component={SitemapScreen} />
        <Stack.Screen name="SitemapPages" component={SitemapPagesScreen} />
        <Stack.Screen name="Queries" component={QueriesScreen} />
        <Stack.Screen name="Tools" component={ToolsScreen} />
        <Stack.Screen name="SpeedReport" component={SpeedReportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Breakdown" component={BreakdownScreen} />
        <Stack.Screen
          name="DimensionDetail"
          component={DimensionDetailScreen}
        />
        <Stack.Screen name="ClickChanges" component={ClickChangesScreen} />
        <Stack.Screen name="Widget" component={WidgetScreen} />
      </Stack.Navigator>
    </View>
  );
}
