import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TextField } from '../../../components/TextField';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { STRATEGY_LABELS } from '../services/runText';
import { createStyles } from '../styles/ToolsScreen.styles';
import type { SpeedFormViewModel } from '../viewmodel/useSpeedFormViewModel';
import { OfflineBanner } from './OfflineBanner';

const STRATEGY_OPTIONS = [
  { value: 'mobile', label: STRATEGY_LABELS.mobile },
  { value: 'desktop', label: STRATEGY_LABELS.desktop },
] as const;

interface SpeedFormProps {
  form: SpeedFormViewModel;
}

export function SpeedForm({ form }: SpeedFormProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  function handleSubmit(): void {
    Keyboard.dismiss();
    form.submitForm();
  }

  return (
    <>
      <TextField
        label="URL to test"
        isLabelHidden
        mode="url"
        icon="link-variant"
        placeholder="Paste any page’s URL"
        value={form.text}
        error={form.error}
        onChangeText={form.changeText}
        onSubmitEditing={handleSubmit}
      />
      <View style={styles.controls}>
        <SegmentedControl
          label="Device"
          options={STRATEGY_OPTIONS}
          value={form.strategy}
          onChange={form.changeStrategy}
          style={styles.strategy}
        />
        <AppButton
          label="Run"
          isCompact
          isLoading={form.isStarting}
          isDisabled={!form.isOnline}
          onPress={handleSubmit}
          style={styles.runButton}
        />
      </View>
      <OfflineBanner />
      {form.notice && <NoticeBanner {...form.notice} />}
    </>
  );
}
