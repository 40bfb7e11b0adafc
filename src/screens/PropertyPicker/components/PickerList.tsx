import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { CardRow } from '../../../components/CardRow';
import { LongList } from '../../../components/LongList';
import { StatusMessage } from '../../../components/StatusMessage';
import { useScrollProps } from '../../../hooks/useScrollProps';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { PickerItem } from '../services/pickerItems';
import { createStyles } from '../styles/PickerList.styles';
import type { PropertyPickerViewModel } from '../viewmodel/usePropertyPickerViewModel';
import { AccountSection } from './AccountSection';
import { PickerFooter } from './PickerFooter';
import { PropertyRow } from './PropertyRow';

const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

interface PickerListProps {
  viewModel: PropertyPickerViewModel;
}

export function PickerList({ viewModel }: PickerListProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const scrollProps = useScrollProps(viewModel.refreshData);
  const listRef = useRef<FlashListRef<PickerItem>>(null);
  const { searchText, sort } = viewModel;

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [searchText, sort]);

  function renderItem({ item }: ListRenderItemInfo<PickerItem>): ReactElement {
    switch (item.type) {
      case 'pinnedHeading':
        return (
          <View style={styles.pinnedHeading}>
            <AppIcon name="pin" size={14} />
            <AppText
              role="heading"
              size="label"
              weight="medium"
              color="secondary"
            >
              Pinned
            </AppText>
          </View>
        );
      case 'account':
        return <AccountSection key={item.key} account={item.account} />;
      case 'property':
        return (
          <CardRow isFirst={item.isFirst} isLast={item.isLast}>
            <PropertyRow
              overview={item.overview}
              periodEndDate={viewModel.periodEndDate}
              isEditingPins={viewModel.isEditingPins}
              actions={viewModel.propertyActions}
            />
          </CardRow>
        );
    }
  }

  return (
    <LongList
      {...scrollProps}
      ref={listRef}
      contentContainerStyle={[
        scrollProps.contentContainerStyle,
        styles.content,
      ]}
      data={viewModel.items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) =>
        viewModel.setVisibleKeys(viewableItems.map(token => token.key))
      }
      ListEmptyComponent={
        <StatusMessage
          icon="magnify"
          title="No matching properties"
          message="Check the spelling, or add the account that has this site."
        />
      }
      ListFooterComponent={
        <PickerFooter onExport={viewModel.sharePropertyTable} />
      }
    />
  );
}
