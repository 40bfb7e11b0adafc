import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { type Benefit, BenefitList } from '../../../components/BenefitList';
import { SectionCard } from '../../../components/SectionCard';

const IS_ANDROID = Platform.OS === 'android';

const STEPS: Benefit[] = [
  {
    icon: 'gesture-tap-hold',
    title: 'Touch and hold the home screen',
    description: 'Use an empty spot between the icons.',
  },
  {
    icon: 'widgets-outline',
    title: IS_ANDROID ? 'Tap Widgets' : 'Tap Edit, then Add Widget',
    description: 'Search for Rankline.',
  },
  {
    icon: 'resize',
    title: 'Choose a size',
    description: IS_ANDROID
      ? 'Drag it to where you want it.'
      : 'Tap Add Widget, then Done.',
  },
];

export function SetupSteps(): ReactElement {
  return (
    <SectionCard>
      <BenefitList benefits={STEPS} />
    </SectionCard>
  );
}
