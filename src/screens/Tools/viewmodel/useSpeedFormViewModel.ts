import { useEffect, useEffectEvent, useState } from 'react';
import type { AppButtonProps } from '../../../components/AppButton';
import { useRecoveryAction } from '../../../components/viewmodel/useRecoveryAction';
import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useRouteParams } from '../../../hooks/useAppNavigation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { SpeedStrategy } from '../../../types';
import { formatRunUrl } from '../services/runText';
import { describeStartFailure } from '../services/speedFailures';
import { parseSpeedInput } from '../services/speedInput';
import { useRunStarter } from './useRunStarter';

export interface SpeedFormViewModel {
  text: string;
  changeText: (text: string) => void;
  /** What is wrong with `text`. */
  error: string | undefined;
  /** Why the last run did not start, unless `text` is the cause. */
  notice: { message: string; action: AppButtonProps } | undefined;
  strategy: SpeedStrategy;
  changeStrategy: (strategy: SpeedStrategy) => void;
  isOnline: boolean;
  isStarting: boolean;
  submitForm: () => void;
  /** Fills the field with `url` and starts its run. */
  testUrl: (url: string) => void;
}

/** Each navigation has its own params object, so the same `url` can arrive again. */
function useRouteUrl(onUrl: (url: string) => void): void {
  const params = useRouteParams<'Tools'>();
  const handleUrl = useEffectEvent(onUrl);
  useEffect(() => {
    if (params?.url !== undefined) {
      handleUrl(params.url);
    }
  }, [params]);
}

/** Calls `onUrlReceived` when another screen sends a URL, whose run then starts. */
export function useSpeedFormViewModel(
  onUrlReceived: () => void,
): SpeedFormViewModel {
  const { siteUrl } = useActivePropertyRef();
  const isOnline = useIsOnline();
  const starter = useRunStarter();
  const [text, setText] = useState('');
  const [inputError, setInputError] = useState<string>();
  const [strategy, changeStrategy] = useState<SpeedStrategy>('mobile');
  const { failure } = starter;
  const isUrlRefused = failure?.code === 'invalid_request';
  const recoveryAction = useRecoveryAction({
    failure,
    refreshData: submitForm,
  });

  function changeText(newText: string): void {
    setText(newText);
    setInputError(undefined);
    starter.clearFailure();
  }

  async function submitForm(): Promise<void> {
    const input = parseSpeedInput(text, siteUrl);
    if ('error' in input) {
      setInputError(input.error);
    } else if (isOnline) {
      await starter.runAction({ url: input.url, strategy });
    }
  }

  function testUrl(url: string): void {
    changeText(formatRunUrl(url));
    if (isOnline) {
      starter.runAction({ url, strategy });
    }
  }

  useRouteUrl(url => {
    onUrlReceived();
    testUrl(url);
  });

  return {
    text,
    changeText,
    error: isUrlRefused ? describeStartFailure(failure) : inputError,
    notice:
      failure !== undefined && isOnline && !isUrlRefused
        ? { message: describeStartFailure(failure), action: recoveryAction }
        : undefined,
    strategy,
    changeStrategy,
    isOnline,
    isStarting: starter.isPending,
    submitForm,
    testUrl,
  };
}
