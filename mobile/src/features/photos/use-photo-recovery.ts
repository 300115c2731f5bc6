import { formatCount } from '@well/domain/text';
import { useEffect } from 'react';
import { useDatabase } from '../../database/database-context.ts';
import { useServices } from '../../platform/services-context.ts';
import { useSnackbar } from '../../ui/snackbar.tsx';

/** Imports the images that the picker returned after Android had destroyed the activity. */
export function usePhotoRecovery(): void {
  const { photoPicker, logError } = useServices();
  const { photoImports } = useDatabase();
  const showSnackbar = useSnackbar();

  useEffect(() => {
    async function recoverPhotos() {
      const selection = await photoPicker.recoverSelection();
      if (selection === undefined) return;
      showSnackbar({
        text: `Adding ${formatCount(selection.images.length, 'photo')} from before the app restarted`,
      });
      await photoImports.addImages(selection.wellId, selection.images);
    }
    recoverPhotos().catch(logError);
  }, [photoPicker, photoImports, showSnackbar, logError]);
}
