import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { FreshnessBanner } from '../../../components/FreshnessBanner';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { ResourceView } from '../../../components/ResourceView';
import { SectionCard } from '../../../components/SectionCard';
import { StatusMessage } from '../../../components/StatusMessage';
import { useRecoveryAction } from '../../../components/viewmodel/useRecoveryAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePropertyList } from '../../../hooks/usePropertyList';
import { useShownOptions } from '../../../hooks/useReportOptions';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { GoogleAccount } from '../../../services/account';
import { SEARCH_TYPE_LABELS } from '../../../services/searchTypes';
import { createStyles } from '../styles/AccountSection.styles';

interface AccountSectionProps {
  account: GoogleAccount;
}

/** An account's heading and the state of its property list. Its rows follow as list items. */
export function AccountSection({ account }: AccountSectionProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const { searchType } = useShownOptions();
  const list = usePropertyList(account.id);
  const recovery = useRecoveryAction(list, account.id);
  const hasProperties = Boolean(list.data?.length);
  const hasReconnectBadge =
    hasProperties && list.failure?.code === 'reconnect_required';
  return (
    <View>
      <View style={styles.heading}>
        <AppPressable
          aria-label={`Manage ${account.email}`}
          onPress={() =>
            navigation.navigate('Account', { accountId: account.id })
          }
          style={[styles.button, styles.email]}
        >
          <AppText
            size="label"
            weight="medium"
            color="secondary"
            numberOfLines={1}
            style={styles.email}
          >
            {account.email}
          </AppText>
          <AppIcon name="chevron-right" size={18} />
        </AppPressable>
        {hasReconnectBadge && (
          <AppPressable
            aria-label={`Reconnect ${account.email}`}
            onPress={() => recovery.onPress()}
            style={styles.button}
          >
            <Badge label="Reconnect" tone="warning" />
          </AppPressable>
        )}
        {hasProperties && !hasReconnectBadge && (
          <AppText size="caption" color="secondary" style={styles.columnLabel}>
            {searchType === 'web'
              ? 'Clicks'
              : `${SEARCH_TYPE_LABELS[searchType]} clicks`}
          </AppText>
        )}
      </View>
      {!hasReconnectBadge && (
        <FreshnessBanner
          resource={list}
          accountId={account.id}
          style={styles.banner}
        />
      )}
      <ResourceView
        resource={list}
        accountId={account.id}
        skeleton={<ListSkeleton hasAvatars rowCount={3} />}
      >
        {properties =>
          properties.length === 0 && (
            <SectionCard>
              <StatusMessage
                icon="web-plus"
                title="No properties on this account"
                message="Verify your site in Search Console, or add the Google account that has it."
                action={{
                  label: 'How to verify a site',
                  onPress: () => navigation.navigate('VerificationGuide'),
                }}
              />
            </SectionCard>
          )
        }
      </ResourceView>
    </View>
  );
}
