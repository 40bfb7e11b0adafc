import { type ReactElement, useState } from 'react';
import {
  type StorageProblem,
  useStorageStatus,
} from '../hooks/useStorageStatus';
import { useFailureToast } from '../hooks/useToast';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { ModalSheet } from './overlay/ModalSheet';

const PROBLEM_TEXTS: Record<
  StorageProblem,
  { title: string; message: string; closeLabel: string }
> = {
  unavailable: {
    title: 'Saved data can’t be opened',
    message:
      'Nothing was deleted, but changes you make now won’t be kept. Close Rankline and open it again.',
    closeLabel: 'OK',
  },
  unsaved: {
    title: 'Changes aren’t being saved',
    message:
      'This phone may be out of storage. Free up some space, and Rankline will save your latest changes by itself.',
    closeLabel: 'OK',
  },
  unreadable: {
    title: 'Some saved data can’t be read',
    message:
      'It’s damaged, or comes from a newer version of Rankline, so updating the app may bring it back. While you keep it, changes to that data aren’t saved. Discarding it can’t be undone.',
    closeLabel: 'Keep it',
  },
};

/** Reports each kind of storage problem once per launch. */
export function StorageNotice(): ReactElement | null {
  const { problem, discardUnreadable } = useStorageStatus();
  const [dismissedProblems, setDismissedProblems] = useState<StorageProblem[]>(
    [],
  );
  useFailureToast(discardUnreadable.failure);
  if (problem === undefined) {
    return null;
  }
  const { title, message, closeLabel } = PROBLEM_TEXTS[problem];
  const dismissProblem = (): void =>
    setDismissedProblems([...dismissedProblems, problem]);
  return (
    <ModalSheet
      isVisible={!dismissedProblems.includes(problem)}
      title={title}
      onClose={dismissProblem}
    >
      <AppText size="item" color="neutral">
        {message}
      </AppText>
      <AppButton label={closeLabel} onPress={dismissProblem} />
      {problem === 'unreadable' && (
        <AppButton
          variant="destructive"
          label="Discard unreadable data"
          isLoading={discardUnreadable.isPending}
          onPress={discardUnreadable.runAction}
        />
      )}
    </ModalSheet>
  );
}
