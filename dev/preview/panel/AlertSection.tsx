import type { ReactElement } from 'react';
import type { AlertType } from '../../../src/types';
import { FakeGoogleControl } from '../../fake-google/controlClient';
import { TEST_LOGIN_NAMES, TEST_LOGINS } from '../../testLogins';
import { useObservable } from '../observable';
import { OptionSection } from './OptionSection';
import type { SectionProps } from './SectionProps';

const PERMISSION_OPTIONS = [
  { label: 'Not asked', value: 'undetermined' },
  { label: 'Allowed', value: 'granted' },
  { label: 'Denied', value: 'denied' },
] as const;

const SAMPLE_ALERTS: { label: string; type: AlertType }[] = [
  { label: 'Drop', type: 'drop' },
  { label: 'Spike', type: 'spike' },
  { label: 'Position 1', type: 'reachedOne' },
  { label: 'Summary', type: 'daily' },
];

export function AlertSection({ preview }: SectionProps): ReactElement {
  const { backgroundTask, notifications, pushGateway } = preview.standIns;
  const { store } = preview.runtime;
  const scheduled = useObservable(notifications.scheduled);

  function emitAlert(type: AlertType): void {
    const { activeProperty } = store.getState().settings;
    if (activeProperty !== null) {
      const firedAt = new Date().toISOString();
      pushGateway.emitAlert({ ...activeProperty, type, firedAt });
    }
  }

  function reduceLatestClicks(): void {
    const { accountId, siteUrl } =
      store.getState().settings.activeProperty ?? {};
    const login = TEST_LOGIN_NAMES.find(
      name => TEST_LOGINS[name].id === accountId,
    );
    if (login !== undefined && siteUrl !== undefined) {
      new FakeGoogleControl(preview.urls.fakeGoogleUrl)
        .getDefaultAccount(login)
        .scaleLatestClicks(siteUrl, 0.6);
    }
  }

  return (
    <OptionSection
      title="Notifications"
      options={PERMISSION_OPTIONS}
      setting={notifications.permission}
    >
      <p>Emit a sample alert for the open property:</p>
      <div className="options">
        {SAMPLE_ALERTS.map(({ label, type }) => (
          <button key={type} onClick={() => emitAlert(type)}>
            {label}
          </button>
        ))}
      </div>
      <button onClick={reduceLatestClicks}>
        Make its clicks fall 40% at Google
      </button>
      <button onClick={() => backgroundTask.runHandler()}>
        Run the background task
      </button>
      {scheduled.map(({ id, title, fireTime }) => (
        <p key={id}>
          {title} is scheduled for {new Date(fireTime).toLocaleString()}.
        </p>
      ))}
    </OptionSection>
  );
}
