import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDeferredAction } from '../hooks/useDeferredAction';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { createStyles } from './styles/TabBar.styles';
import { TabButton } from './TabButton';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  function openTab(route: Route<string>): void {
    const { routes, index } = navigation.getState();
    // On `tabPress`, the stack of the focused tab returns to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (routes[index]?.key !== route.key) {
      navigation.navigate(route.name, route.params);
    }
  }

  const { pendingArgument: pressedRoute, requestAction } =
    useDeferredAction(openTab);
  const selectedRoute = pressedRoute ?? state.routes[state.index];

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(route => (
        <TabButton
          key={route.key}
          route={route}
          title={descriptors[route.key]?.options.title}
          isSelected={route.key === selectedRoute?.key}
          onPress={requestAction}
        />
      ))}
    </View>
  );
}
