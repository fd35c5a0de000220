import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { Recipe } from '../../../api/generated';
import { AppText, Button, RecipePicture, Stack } from '../../../components';
import { SignedImage } from '../../media/shared/SignedImage';
import { UploadField } from '../../media/shared/UploadField';
import type { RecipeForm } from './recipeForm';

const PICTURE_SIZE = 168;

export function RecipePictureField({
  form: { control },
  savedRecipe,
  onUploadingChange,
}: {
  form: RecipeForm;
  savedRecipe: Recipe | undefined;
  onUploadingChange: (isUploading: boolean) => void;
}) {
  const { field } = useController({ control, name: 'photoId' });
  const photoId = field.value;
  const illustrationId = savedRecipe?.photoId ? null : savedRecipe?.pictureId;

  return (
    <>
      <Stack gap="xs" style={styles.preview}>
        {photoId ? (
          <SignedImage media={photoId} style={styles.photo} />
        ) : (
          <RecipePicture pictureId={illustrationId} size={PICTURE_SIZE} />
        )}
        {photoId ? (
          <Button
            label="Remove photo"
            variant="text"
            size="small"
            tone="error"
            onPress={() => field.onChange(null)}
          />
        ) : (
          <AppText variant="caption" tone="muted" align="center">
            Drawn from the ingredients each time you save.
          </AppText>
        )}
      </Stack>
      <UploadField
        kind="recipe_photo"
        label="Photo"
        value={photoId}
        onChange={({ id }) => field.onChange(id)}
        onUploadingChange={onUploadingChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
  photo: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: PICTURE_SIZE / 5 },
});
