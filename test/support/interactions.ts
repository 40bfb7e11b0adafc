import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

export async function pressControl(
  role: 'button' | 'radio' | 'switch',
  name: string | RegExp,
) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function typeText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export function pullToRefresh() {
  return act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}
