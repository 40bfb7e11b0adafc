import { render, screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { NativeGradientFill } from '../../../src/platform/native/NativeGradientFill';

beforeEach(() => {
  render(<NativeGradientFill colors={['#eef2ff', '#ffffff']} />);
});

test('runs from the top left corner to the bottom right', () => {
  expect(screen.root.props).toMatchObject({
    colors: [processColor('#eef2ff'), processColor('#ffffff')],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 1, y: 1 },
  });
});

test('fills its parent without taking touches', () => {
  expect(screen.root).toHaveStyle({ position: 'absolute', top: 0, bottom: 0 });
  expect(screen.root).toHaveProp('pointerEvents', 'none');
});
