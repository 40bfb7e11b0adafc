import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { AppIcon, type IconName } from '../components/AppIcon';
import { AppPressable } from '../components/AppPressable';
import { AppText } from '../components/AppText';
import { useDeferredAction } from '../hooks/useDeferredAction';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { createStyles } from './styles/TabBar.styles';

const TAB_ICONS: Record<string, IconName> = {
  DashboardTab: 'view-dashboard-outline',
  QueriesTab: 'magnify',
  IndexTab: 'file-tree-outline',
  ToolsTab: 'speedometer',
  SettingsTab: 'cog-outline',
};

// VoiceOver has no trait for the role `tab`.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  route: Route<string>;
  title: string | undefined;
  isSelected: boolean;
}

export function TabButton({
  navigation,
  route,
  title,
  isSelected,
}: TabButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const icon = TAB_ICONS[route.name];
  const { isRequested, requestAction } = useDeferredAction(() =>
    navigation.navigate(route.name, route.params),
  );
  const isHighlighted = isSelected || isRequested;
  const color = isHighlighted ? 'accent' : 'secondary';

  function selectTab(): void {
    // On `tabPress`, the stack of the selected tab returns to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected) {
      requestAction();
    }
  }

  return (
    <AppPressable
      role={TAB_ROLE}
      aria-label={title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={selectTab}
      style={styles.tab}
    >
      {icon && <AppIcon name={icon} size={24} color={color} />}
      <AppText
        size="caption"
        weight={isHighlighted ? 'semibold' : 'medium'}
        color={color}
        allowFontScaling={false}
        style={styles.label}
      >
        {title}
      </AppText>
    </AppPressable>
  );
}
