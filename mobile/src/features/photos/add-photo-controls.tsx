import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useDatabase } from '../../database/database-context.ts';
import { useServices } from '../../platform/services-context.ts';
import type { PhotoSource } from '../../platform/services.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { OpenSettingsButton } from '../common/open-settings-button.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { usePermission } from '../common/use-permission.ts';

const FAILURE_TEXTS = {
  camera: {
    title: 'Could not take a photo',
    message: 'Check that the phone has free storage and no other app is using the camera.',
  },
  library: {
    title: 'Could not get the photos',
    message: 'Check that the phone has free storage. Photos kept in the cloud need a connection.',
  },
};

export function AddPhotoControls({ wellId }: { wellId: string }) {
  const { photoPicker } = useServices();
  const { photoImports } = useDatabase();
  const permission = usePermission(photoPicker.cameraPermission);
  const [lastSource, setLastSource] = useState<PhotoSource>('camera');
  const pickAction = useAsyncAction(async (source: PhotoSource) => {
    setLastSource(source);
    if (source === 'camera' && !(await permission.requestAccess())) return;
    const images = await photoPicker.pickImages(source, wellId);
    void photoImports.addImages(wellId, images);
  });
  const isBlocked = permission.state === 'blocked';

  function getButtonProps(source: PhotoSource) {
    return {
      isBusy: pickAction.isPending && lastSource === source,
      onPress: () => pickAction.startAction(source),
    };
  }

  return (
    <>
      {permission.isDenied && (
        <Notice
          tone="neutral"
          icon={CameraOff}
          title="Camera access is off"
          message={`To take photos, allow the camera ${isBlocked ? 'for this app in the phone’s settings' : 'when the phone asks'}. You can still add photos from your library.`}
        >
          {isBlocked ? (
            <OpenSettingsButton variant="text" />
          ) : (
            <Button variant="text" label="Allow camera" {...getButtonProps('camera')} />
          )}
        </Notice>
      )}
      <Row wrap gap="sm">
        {!permission.isDenied && (
          <Button
            grow
            variant="secondary"
            icon={Camera}
            label="Take photo"
            {...getButtonProps('camera')}
          />
        )}
        <Button
          grow
          variant="secondary"
          icon={Images}
          label="From library"
          {...getButtonProps('library')}
        />
      </Row>
      {pickAction.hasFailed && <Notice tone="warning" {...FAILURE_TEXTS[lastSource]} />}
    </>
  );
}
