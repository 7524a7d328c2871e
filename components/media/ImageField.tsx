import { useMutation } from '@tanstack/react-query';
import type { ImagePickerAsset } from 'expo-image-picker';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Field from '@/components/ui/Field';
import IconButton from '@/components/ui/IconButton';
import Touchable from '@/components/ui/Touchable';
import { useLibraryPicker } from '@/hooks/media/use-library-picker';
import { uploadImage } from '@/services/image-api';
import type { ImageValue } from '@/services/image-value';
import ImagePreview, { type ImageShape } from './ImagePreview';
import PhotoAccessNotice from './PhotoAccessNotice';

interface ImageFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** A field that `imageValueSchema` validates. */
  name: FieldPathByValue<Values, ImageValue>;
  shape: ImageShape;
}

/** Uploads an avatar or a cover as soon as it is picked. */
export default function ImageField<Values extends FieldValues, Output>({
  control,
  name,
  shape,
}: ImageFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { pickAsset, isPicking, isAccessDenied } = useLibraryPicker('images');
  const kind = shape === 'cover' ? 'cover' : 'avatar';
  const upload = useMutation({ mutationFn: (asset: ImagePickerAsset) => uploadImage(kind, asset) });
  const value: ImageValue = field.value;
  const isBusy = isPicking || upload.isPending;
  const actionLabel = t(`account.image.${kind}.${value.image ? 'change' : 'choose'}`);

  async function replaceImage() {
    const asset = await pickAsset(kind === 'avatar' ? { allowsEditing: true, aspect: [1, 1] } : {});
    if (!asset) return;
    field.onChange({ ...value, isUploading: true });
    upload.mutate(asset, {
      onSuccess: (uploadedImage) => field.onChange(uploadedImage),
      onError: () => field.onChange(value),
    });
  }

  return (
    <Field label={t(`account.image.${kind}.label`)} errorMessage={fieldState.error?.message}>
      <Card style={styles.card}>
        <Touchable
          aria-label={actionLabel}
          aria-busy={isBusy}
          disabled={isBusy}
          onPress={replaceImage}
          style={styles.target}
        >
          <ImagePreview image={value.image} shape={shape} isBusy={isBusy} />
          <View style={styles.text}>
            <AppText variant="bodyStrong" color="accentText">
              {upload.isPending ? t('account.image.uploading') : actionLabel}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`account.image.${kind}.hint`)}
            </AppText>
          </View>
        </Touchable>
        {value.image && !isBusy && (
          <IconButton
            icon="trash-can-outline"
            color="textSecondary"
            label={t(`account.image.${kind}.remove`)}
            onPress={() => field.onChange({ image: null, imageKey: null })}
            style={styles.removeButton}
          />
        )}
      </Card>
      {isAccessDenied && <PhotoAccessNotice />}
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 16, padding: 12 },
  text: { flex: 1, gap: 2 },
  removeButton: { marginRight: 4 },
});
