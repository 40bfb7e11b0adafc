import { type ReactElement, useEffect, useMemo } from 'react';
import { z } from 'zod';
import type { Endpoint } from '../../fake-google/control/protocol';
import { FakeGoogleControl } from '../../fake-google/controlClient';
import { TEST_LOGIN_NAMES } from '../../testLogins';
import { createPersistentObservable } from '../observable';
import { OptionSection } from './OptionSection';
import type { SectionProps } from './SectionProps';

const OPTIONS = [
  { label: 'Healthy', value: 'healthy' },
  { label: 'Slow', value: 'slow' },
  { label: 'Hangs', value: 'hang' },
  { label: 'Down', value: 'unavailable' },
  { label: 'Quota', value: 'rateLimit' },
] as const;

type Behavior = (typeof OPTIONS)[number]['value'];

const SLOW_LATENCY_MS = 3000;
const DATA_ENDPOINTS: Endpoint[] = [
  'sites',
  'searchAnalytics',
  'sitemaps',
  'sitemapSubmit',
  'sitemapDelete',
  'inspect',
  'pageSpeed',
];

async function applyBehavior(
  google: FakeGoogleControl,
  behavior: Behavior,
): Promise<void> {
  await google.clearFaults();
  await google.setLatency(behavior === 'slow' ? SLOW_LATENCY_MS : 0);
  if (behavior !== 'healthy' && behavior !== 'slow') {
    await Promise.all(
      DATA_ENDPOINTS.map(endpoint => google.setFault(endpoint, behavior)),
    );
  }
}

async function revokeAllTokens(google: FakeGoogleControl): Promise<void> {
  await Promise.all(
    TEST_LOGIN_NAMES.map(name => google.getDefaultAccount(name).revokeTokens()),
  );
}

const storedBehavior = createPersistentObservable<Behavior>(
  'googleBehavior',
  z.enum(OPTIONS.map(option => option.value)),
  'healthy',
);

export function GoogleSection({ preview }: SectionProps): ReactElement {
  const google = useMemo(
    () => new FakeGoogleControl(preview.urls.fakeGoogleUrl),
    [preview],
  );

  useEffect(() => {
    function applyStoredBehavior(): void {
      applyBehavior(google, storedBehavior.getValue());
    }
    // The fake starts healthy, and may have restarted since the last page load.
    if (storedBehavior.getValue() !== 'healthy') {
      applyStoredBehavior();
    }
    return storedBehavior.subscribe(applyStoredBehavior);
  }, [google]);

  return (
    <OptionSection title="Google" options={OPTIONS} setting={storedBehavior}>
      <button onClick={() => revokeAllTokens(google)}>
        Revoke the access of every test login
      </button>
    </OptionSection>
  );
}
