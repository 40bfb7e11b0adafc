import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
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
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          navigation={navigation}
          route={route}
          title={descriptors[route.key]?.options.title}
          isSelected={index === state.index}
        />
      ))}
    </View>
  );
}
