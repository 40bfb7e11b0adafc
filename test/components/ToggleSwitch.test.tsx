import { renderAsync, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { AppPressable } from '../../src/components/AppPressable';
import { ToggleSwitch } from '../../src/components/ToggleSwitch';
import { pressControl } from '../support/interactions';

async function renderSwitch() {
  const onChange = jest.fn();
  const onCommit = jest.fn();
  function CompareSwitch() {
    const [value, setValue] = useState(false);
    return (
      <Profiler id="switch" onRender={onCommit}>
        <ToggleSwitch
          label="Compare"
          value={value}
          onChange={newValue => {
            setValue(newValue);
            onChange(newValue);
          }}
        />
      </Profiler>
    );
  }
  await renderAsync(<CompareSwitch />);
  return { onChange, onCommit };
}

test('a press reports the opposite of the value', async () => {
  const { onChange } = await renderSwitch();

  await pressControl('switch', 'Compare');

  expect(onChange.mock.calls).toEqual([[true]]);
});

test('a second press before `onChange` cancels the first', async () => {
  const { onChange, onCommit } = await renderSwitch();
  onCommit.mockImplementationOnce(() =>
    screen.UNSAFE_getByType(AppPressable).props.onPress(),
  );

  await pressControl('switch', 'Compare');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(onChange).not.toHaveBeenCalled();
});

test('the switch returns to its value when `onChange` ignores the press', async () => {
  await renderAsync(
    <ToggleSwitch label="Compare" value={false} onChange={jest.fn()} />,
  );

  await pressControl('switch', 'Compare');

  expect(screen.getByRole('switch')).not.toBeChecked();
});
