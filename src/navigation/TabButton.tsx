import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { AppIcon, type IconName } from '../components/AppIcon';
import { AppPressable } from '../components/AppPressable';
import { AppText } from '../components/AppText';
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

interface TabButtonProps {
  route: Route<string>;
  title: string | undefined;
  isSelected: boolean;
  onPress: (route: Route<string>) => void;
}

export function TabButton({
  route,
  title,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const icon = TAB_ICONS[route.name];
  const color = isSelected ? 'accent' : 'secondary';
  return (
    <AppPressable
      role={TAB_ROLE}
      aria-label={title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={() => onPress(route)}
      style={styles.tab}
    >
      {icon && <AppIcon name={icon} size={24} color={color} />}
      <AppText
        size="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        allowFontScaling={false}
        style={styles.label}
      >
        {title}
      </AppText>
    </AppPressable>
  );
}
