import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { z } from 'zod';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../../../src/platform/Notifications';
import {
  createObservable,
  createPersistentObservable,
  type Observable,
  useObservable,
} from '../observable';
import { showSheet } from './showSheet';

const zScheduledNotification = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  property: z.object({ accountId: z.string(), siteUrl: z.string() }).optional(),
  fireTime: z.number(),
});

export interface PreviewNotifications extends Notifications {
  permission: Observable<NotificationPermission>;
  scheduled: Observable<z.infer<typeof zScheduledNotification>[]>;
}

interface BannerListProps {
  shown: Observable<LocalNotification[]>;
  onPress: (notification: LocalNotification) => void;
}

function removeItem<Item extends LocalNotification>(
  list: Observable<Item[]>,
  id: string,
): void {
  list.setValue(list.getValue().filter(item => item.id !== id));
}

function replaceItem<Item extends LocalNotification>(
  list: Observable<Item[]>,
  item: Item,
): void {
  removeItem(list, item.id);
  list.setValue([item, ...list.getValue()]);
}

function BannerList({ shown, onPress }: BannerListProps): ReactElement[] {
  return useObservable(shown).map(notification => (
    <article key={notification.id} aria-label="Notification">
      <button
        className="content"
        onClick={() => {
          removeItem(shown, notification.id);
          onPress(notification);
        }}
      >
        <img src="/logo.svg" alt="" />
        <strong>{notification.title}</strong>
        <span>{notification.body}</span>
      </button>
      <button
        className="clear"
        aria-label="Clear notification"
        onClick={() => removeItem(shown, notification.id)}
      >
        ×
      </button>
    </article>
  ));
}

export function createPreviewNotifications(): PreviewNotifications {
  const shown = createObservable<LocalNotification[]>([]);
  const scheduled = createPersistentObservable(
    'scheduledNotifications',
    z.array(zScheduledNotification),
    [],
  );
  const permission = createPersistentObservable<NotificationPermission>(
    'notificationPermission',
    z.enum(['granted', 'denied', 'undetermined']),
    'undetermined',
  );

  let timers: number[] = [];
  function restartTimers(): void {
    timers.forEach(window.clearTimeout);
    timers = scheduled.getValue().map(({ fireTime, ...notification }) =>
      window.setTimeout(() => {
        removeItem(scheduled, notification.id);
        replaceItem(shown, notification);
      }, fireTime - Date.now()),
    );
  }
  restartTimers();
  scheduled.subscribe(restartTimers);

  async function showPermissionPrompt(title: string): Promise<void> {
    const answer = await showSheet<NotificationPermission>(title, close => (
      <div className="permission-prompt">
        Allow Rankline to send you notifications?
        <button onClick={() => close('granted')}>Allow</button>
        <button onClick={() => close('denied')}>Don’t allow</button>
      </div>
    ));
    permission.setValue(answer ?? permission.getValue());
  }

  return {
    permission,
    scheduled,
    getPermission: async () => permission.getValue(),
    async requestPermission() {
      if (permission.getValue() === 'undetermined') {
        await showPermissionPrompt('Notifications');
      }
      return permission.getValue();
    },
    openSettings: () => showPermissionPrompt('System settings'),
    showNotification: async notification => replaceItem(shown, notification),
    scheduleNotification: async (notification, fireTime) =>
      replaceItem(scheduled, { ...notification, fireTime }),
    cancelScheduledNotification: async id => removeItem(scheduled, id),
    dismissNotifications: async isMatch =>
      shown.setValue(shown.getValue().filter(item => !isMatch(item))),
    onPress(handler) {
      const container = document.createElement('div');
      container.className = 'notifications';
      createRoot(document.body.appendChild(container)).render(
        <BannerList shown={shown} onPress={handler} />,
      );
    },
  };
}
