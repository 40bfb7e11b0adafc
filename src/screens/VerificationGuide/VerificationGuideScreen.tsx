import type { ReactElement } from 'react';
import { AppButton } from '../../components/AppButton';
import { DetailHeader } from '../../components/DetailHeader';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDependencies } from '../../hooks/useDependencies';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { SCREEN_TITLES } from '../../navigation/screenTitles';
import { createGuidePage } from './services/guidePage';

const SEARCH_CONSOLE_URL = 'https://search.google.com/search-console/welcome';

export function VerificationGuideScreen(): ReactElement {
  const { views } = useDependencies();
  const theme = useAppTheme();
  const params = useRouteParams<'VerificationGuide'>();
  const openUrl = useOpenUrl();
  return (
    <ScreenLayout
      isScrollable={false}
      header={<DetailHeader title={SCREEN_TITLES.VerificationGuide} />}
      toolbar={
        params && (
          <NoticeBanner
            message={`${params.propertyName} isn’t verified yet`}
            detail="Google shares its data once you’ve verified it, or an owner has added you."
          />
        )
      }
      hasFooterDivider
      footer={
        <AppButton
          icon="open-in-new"
          label="Open Search Console"
          onPress={() => openUrl(SEARCH_CONSOLE_URL)}
        />
      }
    >
      <views.StaticPage html={createGuidePage(theme)} onLinkPress={openUrl} />
    </ScreenLayout>
  );
}
