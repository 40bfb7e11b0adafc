import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { AppText } from '../../../components/AppText';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { TextField } from '../../../components/TextField';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Sitemap } from '../../../types';
import { createStyles } from '../styles/InspectForm.styles';
import { useInspectFormViewModel } from '../viewmodel/useInspectFormViewModel';

interface InspectFormProps {
  /** Their host completes a bare path. */
  sitemaps: Sitemap[];
}

export function InspectForm({ sitemaps }: InspectFormProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { text, changeText, error, hint, isOnline, submitForm, switchOffer } =
    useInspectFormViewModel(sitemaps);

  function handleSubmit(): void {
    Keyboard.dismiss();
    submitForm();
  }

  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <TextField
          label="URL to inspect"
          isLabelHidden
          mode="url"
          icon="link-variant"
          placeholder="Paste a URL or path"
          value={text}
          error={error}
          onChangeText={changeText}
          onSubmitEditing={handleSubmit}
          style={styles.field}
        />
        <AppButton
          label="Inspect"
          isDisabled={!isOnline}
          onPress={handleSubmit}
          style={styles.button}
        />
      </View>
      {hint !== undefined && error === undefined && (
        <AppText size="caption" color="secondary">
          {hint}
        </AppText>
      )}
      {switchOffer && (
        <NoticeBanner
          tone="accent"
          icon="swap-horizontal"
          message={`It’s in ${switchOffer.propertyName}`}
          detail="You can inspect it there."
          action={{ label: 'Switch', onPress: switchOffer.switchProperty }}
        />
      )}
    </View>
  );
}
