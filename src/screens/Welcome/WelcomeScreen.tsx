import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { type Benefit, BenefitList } from '../../components/BenefitList';
import { IndependenceNotice } from '../../components/IndependenceNotice';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { useSignIn } from '../../hooks/useSignIn';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { describeFailure } from '../../services/failure';
import { TrendIllustration } from './components/TrendIllustration';
import { createStyles } from './styles/WelcomeScreen.styles';

const BENEFITS: Benefit[] = [
  {
    icon: 'eye-outline',
    title: 'Read-only access',
    description: 'Sitemap changes need your OK.',
  },
  {
    icon: 'cellphone-lock',
    title: 'Your sign-in stays on this phone',
    description: 'Our server never stores it.',
  },
  {
    icon: 'shield-check-outline',
    title: 'No ads, no tracking',
    description: 'No ad or analytics code inside.',
  },
];

export function WelcomeScreen(): ReactElement {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const signIn = useSignIn();
  const { isRequested, requestAction } = useDeferredAction(() =>
    signIn.runAction(),
  );
  return (
    <ScreenLayout
      footer={
        <>
          {signIn.failure && (
            <NoticeBanner
              tone="negative"
              message={describeFailure(signIn.failure)}
              detail={
                signIn.failure.code === 'consent_declined'
                  ? 'On Google’s page, keep Search Console ticked and allow access.'
                  : undefined
              }
            />
          )}
          <AppButton
            label={signIn.failure ? 'Retry' : 'Connect Google account'}
            isLoading={isRequested || signIn.isPending}
            onPress={requestAction}
            style={styles.signInButton}
          />
          <IndependenceNotice />
        </>
      }
    >
      <View style={styles.header}>
        <AppLogo />
        <AppText size="title" weight="bold" style={styles.appName}>
          Rankline
        </AppText>
        <AppButton
          isCompact
          variant="text"
          label="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
      <TrendIllustration />
      <View style={styles.introduction}>
        <AppText role="heading" size="display" weight="bold">
          {'Your search traffic,\nin your pocket'}
        </AppText>
        <AppText color="secondary">
          Clicks, rankings and indexing from your Search Console properties.
        </AppText>
      </View>
      <BenefitList benefits={BENEFITS} />
      <View style={styles.spacer} />
    </ScreenLayout>
  );
}
