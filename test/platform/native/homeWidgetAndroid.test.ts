import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { WIDGET_SNAPSHOT } from '../../support/widgetSnapshot';

// The library's JavaScript runs unchanged over a mock of its native module,
// which it looks up when it is loaded.
const drawWidgetById = jest.fn();
const getWidgetInfo = jest.fn();
Platform.OS = 'android';
NativeModules.AndroidWidget = { drawWidgetById, getWidgetInfo };
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const { createHomeWidget } = require('../../../src/platform/native/homeWidget');

const SMALL = {
  widgetName: 'SmallTrafficWidget',
  widgetId: 1,
  width: 170,
  height: 170,
};
const MEDIUM = {
  widgetName: 'MediumTrafficWidget',
  widgetId: 2,
  width: 350,
  height: 170,
};

const storage = createAsyncStorage('install');
const homeWidget = createHomeWidget(storage);
const runLauncherTask = registerHeadlessTask.mock.lastCall[1]();

async function publishTo(widget, snapshot) {
  getWidgetInfo.mockImplementation(async name =>
    name === widget.widgetName ? [widget] : [],
  );
  await homeWidget.publishSnapshot(snapshot);
  return drawWidgetById.mock.lastCall[0];
}

async function addWidget(widget) {
  drawWidgetById.mockClear();
  await runLauncherTask({ ...widget, widgetAction: 'WIDGET_ADDED' });
  return drawWidgetById.mock.lastCall[0];
}

function listTexts({ props, children }) {
  return props.text ? [props.text] : children.flatMap(listTexts);
}

beforeEach(async () => {
  drawWidgetById.mockClear();
  await storage.clear();
});

test('the small widget shows both metrics above the period', async () => {
  const { light } = await publishTo(SMALL, WIDGET_SNAPSHOT);

  expect(listTexts(light).join('|')).toBe(
    'trailnotes.example|Clicks|3,412|↑ 12%|Impressions|104K|↓ 9%|7 days to Nov 4',
  );
});

test('the medium widget ends with the chart', async () => {
  const { light } = await publishTo(MEDIUM, WIDGET_SNAPSHOT);

  expect(light.children[0].children.at(-1)).toMatchObject({
    type: 'SvgWidget',
    props: { width: 322, height: 54 },
  });
});

test('a metric without a change has no badge', async () => {
  const clicks = { value: '3,412', change: null };

  const { light } = await publishTo(SMALL, { ...WIDGET_SNAPSHOT, clicks });

  expect(listTexts(light).join('|')).toContain('Clicks|3,412|Impressions');
});

test('draws both themes', async () => {
  const { light, dark } = await publishTo(SMALL, WIDGET_SNAPSHOT);

  expect(light.props.backgroundColor).toBe('#ffffff');
  expect(dark.props.backgroundColor).toBe('#151b2b');
});

test("a tap opens the snapshot's deep link", async () => {
  const { light } = await publishTo(MEDIUM, WIDGET_SNAPSHOT);

  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: WIDGET_SNAPSHOT.deepLink },
  });
});

test('a widget that is added later shows the stored snapshot', async () => {
  await publishTo(SMALL, WIDGET_SNAPSHOT);

  const { light } = await addWidget(MEDIUM);

  expect(listTexts(light)).toContain('trailnotes.example');
});

test('publishing null replaces the stored snapshot', async () => {
  await publishTo(SMALL, WIDGET_SNAPSHOT);
  await publishTo(SMALL, null);

  const { light } = await addWidget(MEDIUM);

  expect(listTexts(light)).toContain('No property yet');
});

test.each([
  ['missing', {}],
  ['truncated', { widgetSnapshot: '{"version":1,' }],
  [
    'of a newer version',
    { widgetSnapshot: JSON.stringify({ ...WIDGET_SNAPSHOT, version: 2 }) },
  ],
])('shows "No property yet" when the snapshot is %s', async (_, entries) => {
  await storage.setMany(entries);

  const { light } = await addWidget(SMALL);

  expect(listTexts(light)).toContain('No property yet');
});
