import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { AppText } from '../../../components/AppText';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { ModalSheet } from '../../../components/overlay/ModalSheet';
import { TextField } from '../../../components/TextField';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { createStyles } from '../styles/SubmitSitemapSheet.styles';
import type { SitemapSubmission } from '../viewmodel/useSitemapSubmission';
import { WriteConsentDialog } from './WriteConsentDialog';

interface SubmitSitemapSheetProps {
  submission: SitemapSubmission;
}

export function SubmitSitemapSheet({
  submission,
}: SubmitSitemapSheetProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { previewUrl, isDuplicate, submitForm, write } = submission;
  return (
    <>
      <ModalSheet
        isVisible={write.isOpen}
        title="Submit a sitemap"
        onClose={write.closePrompt}
        footer={
          <AppButton
            label={isDuplicate ? 'Submit again' : 'Submit'}
            isLoading={write.isPending}
            isDisabled={!write.isOnline}
            onPress={submitForm}
          />
        }
      >
        <TextField
          label="Sitemap address"
          mode="url"
          placeholder="sitemap.xml"
          hint="An XML or text sitemap, an index or a feed"
          autoFocus={!isDuplicate && write.notice === undefined}
          value={submission.text}
          error={submission.fieldError}
          onChangeText={submission.changeText}
          onSubmitEditing={submitForm}
        />
        {previewUrl !== undefined && (
          <View accessible style={styles.preview}>
            <AppText size="caption" color="neutral">
              {isDuplicate
                ? 'Already submitted. Google will read it again:'
                : 'Google will read:'}
            </AppText>
            <AppText size="label" weight="medium">
              {previewUrl}
            </AppText>
          </View>
        )}
        {write.notice && <NoticeBanner tone="negative" {...write.notice} />}
      </ModalSheet>
      <WriteConsentDialog write={write} />
    </>
  );
}
