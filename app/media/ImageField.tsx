import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { ImagePurpose } from '@/api/uploadImage';
import type { FormImage } from '@/app/media/formImage';
import { ImageOriginSheet } from '@/app/media/ImageOriginSheet';
import { useImagePicker } from '@/app/media/useImagePicker';
import { useImageUpload } from '@/app/media/useImageUpload';
import { AppText } from '@/components/AppText';
import { FieldContainer } from '@/components/FieldContainer';
import { FieldError } from '@/components/FieldError';
import type { FieldProps } from '@/components/FieldFrame/types';
import { Icon } from '@/components/Icon';
import { IconAction } from '@/components/IconAction';
import { Notice } from '@/components/Notice';
import { PressableArea } from '@/components/PressableArea';
import { ProgressBar } from '@/components/ProgressBar';
import { RemoteImage } from '@/components/RemoteImage';
import type { ThemeColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useThemedStyles } from '@/hooks/useThemedStyles';

const PREVIEW_SIZE = 72;

type ImageFieldProps<Values extends FieldValues> = FieldProps<Values, FormImage | null> & {
  purpose: ImagePurpose;
  hint?: string;
};

/** An optional photo that uploads as soon as it is picked. Submit it through `resolveMediaId`. */
export function ImageField<Values extends FieldValues>({
  control,
  name,
  label,
  purpose,
  hint,
}: ImageFieldProps<Values>) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const { uploadState, startUpload, removeImage } = useImageUpload(
    control,
    purpose,
    field.onChange,
  );
  const picker = useImagePicker(startUpload);

  const image = field.value as FormImage | null;
  const actionLabel = `${image ? 'Change' : 'Add'} ${label.toLowerCase()}`;
  const caption = uploadState.status === 'uploading' ? 'Uploading…' : hint;
  const previewStyle = [styles.preview, purpose === 'avatar' && styles.round];

  return (
    <FieldContainer ref={ref}>
      <View style={styles.row}>
        <PressableArea
          aria-label={actionLabel}
          accessibilityHint={hint}
          onPress={picker.openSheet}
          style={[styles.row, styles.fill]}
        >
          {image ? (
            <RemoteImage
              url={image.url}
              // A licence photo stays out of the disk cache.
              cachePolicy={purpose === 'licence' ? 'memory' : 'disk'}
              style={previewStyle}
            />
          ) : (
            <View style={previewStyle}>
              <Icon name="camera-plus-outline" size={28} color="primary" />
            </View>
          )}
          <View style={[styles.fill, styles.text]}>
            <AppText weight="semibold" color="primary">
              {actionLabel}
            </AppText>
            {!isLargeText && (
              <AppText variant="secondary" color="textSecondary">
                {caption}
              </AppText>
            )}
          </View>
        </PressableArea>
        {image && (
          <IconAction
            icon="trash-can-outline"
            label={`Remove ${label.toLowerCase()}`}
            color="textSecondary"
            onPress={removeImage}
          />
        )}
      </View>
      {uploadState.status === 'uploading' && (
        <View style={styles.status}>
          <ProgressBar label="Upload progress" progress={uploadState.progress} />
        </View>
      )}
      {uploadState.status === 'failed' && (
        <Notice
          tone="danger"
          title="Not uploaded."
          message={uploadState.message}
          action={{ label: 'Retry', onPress: uploadState.retry }}
          style={styles.status}
        />
      )}
      <FieldError message={fieldState.error?.message} hint={isLargeText ? caption : undefined} />
      <ImageOriginSheet title={label} picker={picker} />
    </FieldContainer>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    fill: { flex: 1 },
    text: { gap: 2 },
    preview: {
      alignItems: 'center',
      justifyContent: 'center',
      width: PREVIEW_SIZE,
      height: PREVIEW_SIZE,
      borderRadius: radii.hero,
      backgroundColor: colors.primarySurface,
    },
    round: { borderRadius: radii.full },
    status: { marginTop: spacing.sm },
  });
