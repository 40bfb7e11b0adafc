import { act, renderHook } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { useDeferredAction } from '../../src/hooks/useDeferredAction';

/** `onCommit` receives the hook's result at each commit. */
function renderDeferredAction() {
  const action = jest.fn();
  const onCommit = jest.fn();
  const { result } = renderHook(() => {
    const deferredAction = useDeferredAction<string>(action);
    useLayoutEffect(() => {
      onCommit(deferredAction);
    });
    return deferredAction;
  });
  return { action, onCommit, result };
}

test('the pending argument is committed before the action runs', () => {
  const { action, onCommit, result } = renderDeferredAction();
  const events: string[] = [];
  action.mockImplementation(argument => events.push(`action ${argument}`));
  onCommit.mockImplementationOnce(({ pendingArgument }) =>
    events.push(`commit ${pendingArgument}`),
  );

  act(() => result.current.requestAction('first'));

  expect(events).toEqual(['commit first', 'action first']);
});

test('no request is pending after the action has run', () => {
  const { result } = renderDeferredAction();

  act(() => result.current.requestAction('first'));

  expect(result.current.isRequested).toBe(false);
});

test('the same argument can be requested again', () => {
  const { action, result } = renderDeferredAction();

  act(() => result.current.requestAction('first'));
  act(() => result.current.requestAction('first'));

  expect(action.mock.calls).toEqual([['first'], ['first']]);
});

test('a request replaces one that is pending', () => {
  const { action, onCommit, result } = renderDeferredAction();
  onCommit.mockImplementationOnce(({ requestAction }) =>
    requestAction('second'),
  );

  act(() => result.current.requestAction('first'));

  expect(action.mock.calls).toEqual([['second']]);
});

test('a request between an action and the next render also runs', () => {
  const { action, result } = renderDeferredAction();
  action.mockImplementationOnce(() => result.current.requestAction('second'));

  act(() => result.current.requestAction('first'));

  expect(action.mock.calls).toEqual([['first'], ['second']]);
});
