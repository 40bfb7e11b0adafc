import { NativeModules } from 'react-native';
import { WIDGET_SNAPSHOT } from '../../support/widgetSnapshot';

// The adapter looks its native module up when it is loaded.
const saveSnapshot = jest.fn();
NativeModules.WidgetSnapshotIOS = { saveSnapshot };
const { createHomeWidget } = require('../../../src/platform/native/homeWidget');

test('saves the snapshot as JSON', async () => {
  await createHomeWidget().publishSnapshot(WIDGET_SNAPSHOT);

  expect(JSON.parse(saveSnapshot.mock.lastCall[0])).toEqual(WIDGET_SNAPSHOT);
});

test('overwrites the snapshot when null is published', async () => {
  await createHomeWidget().publishSnapshot(null);

  expect(saveSnapshot).toHaveBeenLastCalledWith('null');
});
