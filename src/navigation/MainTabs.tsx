import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DeferredMount } from '../components/DeferredMount';
import { HeaderPlaceholder } from './HeaderPlaceholder';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';
import type { MainTabParamList } from './types';
import { usePropertyListRequest } from './viewmodel/usePropertyListRequest';

const Tabs = createBottomTabNavigator<MainTabParamList>();

const TAB_NAMES = [
  'Dashboard',
  'Queries',
  'Index',
  'Tools',
  'Settings',
] as const;

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function MainTabs(): ReactElement {
  usePropertyListRequest();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {TAB_NAMES.map(name => (
        <Tabs.Screen key={name} name={`${name}Tab`} options={{ title: name }}>
          {() => (
            <DeferredMount placeholder={<HeaderPlaceholder routeName={name} />}>
              <TabStack rootRouteName={name} />
            </DeferredMount>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
