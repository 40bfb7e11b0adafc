import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { StyleSheet, View } from 'react-native';
import { TransitionView } from '../../src/components/overlay/TransitionView';
import { renderOnPhone } from '../support/render';

test.each([
  ['fade', { opacity: 0 }],
  ['slide', { transform: [{ translateY: '100%' }] }],
] as const)(
  'the first commit of a %s has the style of its first keyframe',
  async (name, expectedStyle) => {
    const readStyle = jest.fn(() =>
      StyleSheet.flatten(screen.UNSAFE_getByType(View).props.style),
    );
    // `screen` is not available during the first render.
    await renderOnPhone(<></>);

    await screen.rerenderAsync(
      <Profiler id="transition" onRender={readStyle}>
        <TransitionView name={name} isExiting={false} />
      </Profiler>,
    );

    expect(readStyle).toHaveNthReturnedWith(
      1,
      expect.objectContaining(expectedStyle),
    );
  },
);
