import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { AppText } from '../../../components/AppText';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { formatPageAddress } from '../../../services/pageUrl';
import { createStyles } from '../styles/PageActions.styles';

interface PageActionsProps {
  url: string;
}

export function PageActions({ url }: PageActionsProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { navigate } = useAppNavigation();
  const openUrl = useOpenUrl();
  const actions = [
    { label: 'Inspect', onPress: () => navigate('Inspection', { url }) },
    { label: 'Open', onPress: () => openUrl(url) },
    {
      label: 'Test page speed',
      onPress: () =>
        navigate('ToolsTab', { screen: 'Tools', params: { url }, pop: true }),
    },
  ];
  return (
    <>
      <AppText selectable size="label" color="secondary">
        {formatPageAddress(url)}
      </AppText>
      <View style={styles.buttons}>
        {actions.map(action => (
          <AppButton
            key={action.label}
            {...action}
            variant="tonal"
            isCompact
            style={styles.button}
          />
        ))}
      </View>
    </>
  );
}
