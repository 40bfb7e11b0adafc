import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { darkTheme, lightTheme } from '../../src/theme';
import {
  WIDGET_SNAPSHOT_VERSION,
  widgetSnapshotSchema,
} from '../../src/widget/widgetSnapshot';

const WIDGET_DIRECTORY = 'ios/RanklineWidget';
const swiftSource = readFileSync(
  `${WIDGET_DIRECTORY}/WidgetSnapshot.swift`,
  'utf8',
);

const SWIFT_TYPE_SCHEMAS = {
  Int: z.number(),
  String: z.string(),
  '[Double]': z.array(z.number()),
};

/** Builds the schema that a type of WidgetSnapshot.swift decodes. */
function parseSwiftType(typeName) {
  if (typeName in SWIFT_TYPE_SCHEMAS) {
    return SWIFT_TYPE_SCHEMAS[typeName];
  }
  if (typeName.endsWith('?')) {
    return parseSwiftType(typeName.slice(0, -1)).nullable();
  }
  const [, keyword, body] = swiftSource.match(
    `(struct|enum) ${typeName}:([^}]+)`,
  );
  if (keyword === 'enum') {
    return z.enum([...body.matchAll(/case (\w+)/g)].map(([, name]) => name));
  }
  const fields = [...body.matchAll(/let (\w+): (\S+)/g)];
  return z.object(
    Object.fromEntries(
      fields.map(([, name, type]) => [name, parseSwiftType(type)]),
    ),
  );
}

/** Returns the JSON Schema without value constraints, which Swift lacks. */
function describeStructure(schema) {
  return z.toJSONSchema(schema, {
    override: ({ jsonSchema }) => {
      delete jsonSchema.const;
      delete jsonSchema.minimum;
      delete jsonSchema.maximum;
    },
  });
}

function readAssetColors(name) {
  const path = `${WIDGET_DIRECTORY}/Assets.xcassets/${name}.colorset/Contents.json`;
  const [light, dark = light] = JSON.parse(
    readFileSync(path, 'utf8'),
  ).colors.map(({ color }) => {
    const { red, green, blue } = color.components;
    return `#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase();
  });
  return { light, dark };
}

test("the Swift model has the snapshot's fields and types", () => {
  expect(describeStructure(parseSwiftType('WidgetSnapshot'))).toEqual(
    describeStructure(widgetSnapshotSchema),
  );
});

test("the Swift model supports the snapshot's version", () => {
  expect(swiftSource).toContain(
    `supportedVersion = ${WIDGET_SNAPSHOT_VERSION}\n`,
  );
});

test.each([
  ['surface', theme => theme.colors.surface],
  ['text', theme => theme.colors.text],
  ['textSecondary', theme => theme.colors.textSecondary],
  ['brand', theme => theme.colors.primary],
  ['clicks', theme => theme.metricColors.clicks],
  ['positiveText', theme => theme.tones.positive.text],
  ['positiveBackground', theme => theme.tones.positive.background],
  ['negativeText', theme => theme.tones.negative.text],
  ['negativeBackground', theme => theme.tones.negative.background],
  ['neutralText', theme => theme.tones.neutral.text],
  ['neutralBackground', theme => theme.tones.neutral.background],
])('the asset colour %s equals the theme colour', (name, selectColor) => {
  expect(readAssetColors(name)).toEqual({
    light: selectColor(lightTheme),
    dark: selectColor(darkTheme),
  });
});
