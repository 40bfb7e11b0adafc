import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DetailHeader } from '../components/DetailHeader';
import { PropertyHeader } from '../components/PropertyHeader';
import { TabHeader } from '../components/TabHeader';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { SCREEN_TITLES } from './screenTitles';

const TITLES_BY_ROUTE: Partial<Record<string, string>> = SCREEN_TITLES;

interface HeaderPlaceholderProps {
  routeName: string;
}

/** The header of a screen that has not mounted yet, without its actions. */
export function HeaderPlaceholder({
  routeName,
}: HeaderPlaceholderProps): ReactElement {
  const navigation = useAppNavigation();

  function renderHeader(): ReactElement {
    switch (routeName) {
      case 'Main':
      case 'Dashboard':
      case 'Queries':
      case 'Index':
        return <PropertyHeader />;
      case 'Tools':
      case 'Settings':
        return <TabHeader title={SCREEN_TITLES[routeName]} />;
      case 'Paywall':
        return <DetailHeader navigationButton="close" />;
      default:
        return (
          <DetailHeader
            title={TITLES_BY_ROUTE[routeName]}
            navigationButton={navigation.canGoBack() ? 'back' : 'none'}
          />
        );
    }
  }

  // A screen reader would lose its focus when the screen replaces this view.
  return <View aria-hidden>{renderHeader()}</View>;
}
