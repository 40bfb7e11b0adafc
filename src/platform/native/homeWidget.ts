import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import { renderTrafficWidget } from '../../widget/android/renderTrafficWidget';
import {
  widgetSnapshotSchema,
  type WidgetSnapshot,
} from '../../widget/widgetSnapshot';
import type { HomeWidget } from '../HomeWidget';
import type { KeyValueStorage } from '../storage';
import NativeWidgetSnapshotIOS from './specs/NativeWidgetSnapshotIOS';

const SNAPSHOT_KEY = 'widgetSnapshot';

/** The class names of the providers in AndroidManifest.xml. */
const ANDROID_WIDGET_NAMES = ['SmallTrafficWidget', 'MediumTrafficWidget'];

/** Returns null when the snapshot is missing, unreadable or of another version. */
async function readSnapshot(
  storage: KeyValueStorage,
): Promise<WidgetSnapshot | null> {
  try {
    const json = (await storage.getMany([SNAPSHOT_KEY]))[SNAPSHOT_KEY];
    return json
      ? widgetSnapshotSchema.nullable().parse(JSON.parse(json))
      : null;
  } catch {
    return null;
  }
}

function createAndroidWidget(storage: KeyValueStorage): HomeWidget {
  // The launcher starts this task when a widget is added or resized and after
  // a reboot, whether or not the app is open.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderTrafficWidget(await readSnapshot(storage), widgetInfo));
  });

  return {
    async publishSnapshot(snapshot) {
      await storage.setMany({ [SNAPSHOT_KEY]: JSON.stringify(snapshot) });
      await Promise.all(
        ANDROID_WIDGET_NAMES.map(widgetName =>
          requestWidgetUpdate({
            widgetName,
            renderWidget: widgetInfo =>
              renderTrafficWidget(snapshot, widgetInfo),
          }),
        ),
      );
    },
  };
}

/** Android keeps the snapshot in `storage`; iOS keeps it in the App Group. */
export function createHomeWidget(storage: KeyValueStorage): HomeWidget {
  const iosModule = NativeWidgetSnapshotIOS;
  if (!iosModule) {
    return createAndroidWidget(storage);
  }
  return {
    publishSnapshot: snapshot =>
      iosModule.saveSnapshot(JSON.stringify(snapshot)),
  };
}
