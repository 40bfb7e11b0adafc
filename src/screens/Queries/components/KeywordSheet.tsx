import type { ReactElement } from 'react';
import { AppButton } from '../../../components/AppButton';
import { ModalSheet } from '../../../components/overlay/ModalSheet';
import { TextField } from '../../../components/TextField';
import { useKeywordForm } from '../viewmodel/useKeywordForm';

interface KeywordSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Keeps typed text while it is closed. */
export function KeywordSheet({
  isVisible,
  onClose,
}: KeywordSheetProps): ReactElement {
  const form = useKeywordForm(onClose);
  return (
    <ModalSheet
      isVisible={isVisible}
      title="Add keywords"
      subtitle="They don’t have to rank yet"
      onClose={onClose}
      footer={
        <AppButton label="Add to watchlist" onPress={form.submitKeywords} />
      }
    >
      <TextField
        label="Keywords"
        hint="One per line. Capital letters don’t matter."
        multiline
        autoFocus
        value={form.text}
        onChangeText={form.changeText}
        error={form.error}
      />
    </ModalSheet>
  );
}
