import { createChartSvg } from '../../../src/widget/android/widgetSvg';

const size = { width: 104, height: 44 };

test('draws 0 at the bottom and 1 at the top, inside the edges', () => {
  expect(createChartSvg([0, 0.5, 1], size)).toContain('d="M2,42L52,22L102,2"');
});

test('draws no line without points', () => {
  expect(createChartSvg([], size)).toContain('d=""');
});
