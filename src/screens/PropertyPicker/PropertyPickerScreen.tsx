import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { DetailHeader } from '../../components/DetailHeader';
import { IconButton } from '../../components/IconButton';
import { PeriodButton } from '../../components/periodPicker/PeriodButton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SearchField } from '../../components/SearchField';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { SCREEN_TITLES } from '../../navigation/screenTitles';
import { PickerList } from './components/PickerList';
import { PropertySortButton } from './components/PropertySortButton';
import { createStyles } from './styles/PropertyPickerScreen.styles';
import { usePropertyPickerViewModel } from './viewmodel/usePropertyPickerViewModel';

export function PropertyPickerScreen(): ReactElement {
  const styles = useThemedStyles(createStyles);
  const viewModel = usePropertyPickerViewModel();
  const { propertyCount, setIsEditingPins } = viewModel;

  const headerActions = viewModel.isEditingPins ? (
    <AppButton
      isCompact
      variant="text"
      label="Done"
      onPress={() => setIsEditingPins(false)}
    />
  ) : (
    <View style={styles.headerActions}>
      <IconButton
        icon="pin-outline"
        label="Pin properties"
        size={22}
        color="secondary"
        onPress={() => setIsEditingPins(true)}
      />
      <PropertySortButton sort={viewModel.sort} onChange={viewModel.setSort} />
    </View>
  );

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <DetailHeader
          title={SCREEN_TITLES.PropertyPicker}
          navigationButton={viewModel.hasActiveProperty ? 'back' : 'none'}
          actions={propertyCount > 1 && headerActions}
        />
      }
      toolbar={
        propertyCount > 0 && (
          <View style={styles.toolbar}>
            <SearchField
              label="Search properties"
              placeholder="Search sites"
              value={viewModel.searchText}
              onChangeText={viewModel.setSearchText}
              style={styles.searchField}
            />
            <PeriodButton history={viewModel.referenceHistory} />
          </View>
        )
      }
    >
      <PickerList viewModel={viewModel} />
    </ScreenLayout>
  );
}
