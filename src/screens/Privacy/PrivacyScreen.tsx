import { Fragment, type ReactElement } from 'react';
import { type Benefit, BenefitList } from '../../components/BenefitList';
import { DetailHeader } from '../../components/DetailHeader';
import { IndependenceNotice } from '../../components/IndependenceNotice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionCard } from '../../components/SectionCard';
import { SectionTitle } from '../../components/SectionTitle';
import { SCREEN_TITLES } from '../../navigation/screenTitles';
import { PRIVACY_SECTIONS } from './privacySections';

const NO_TRACKING: Benefit = {
  icon: 'shield-check-outline',
  title: 'No ads, no tracking',
  description:
    'Rankline has no advertising, analytics or crash-reporting code. It talks only to our server, and opens Google only in your browser.',
};

export function PrivacyScreen(): ReactElement {
  return (
    <ScreenLayout header={<DetailHeader title={SCREEN_TITLES.Privacy} />}>
      <SectionCard tint="accent">
        <BenefitList benefits={[NO_TRACKING]} />
      </SectionCard>
      {PRIVACY_SECTIONS.map(({ title, facts }) => (
        <Fragment key={title}>
          <SectionTitle title={title} />
          <SectionCard>
            <BenefitList benefits={facts} />
          </SectionCard>
        </Fragment>
      ))}
      <IndependenceNotice />
    </ScreenLayout>
  );
}
