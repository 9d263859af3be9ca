import { StyleSheet, View } from 'react-native';

import type { useImagePicker } from '@/app/media/useImagePicker';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RemoteImage } from '@/components/RemoteImage';
import { Sheet } from '@/components/Sheet';
import { radii, spacing } from '@/constants/spacing';
import { useDevice } from '@/device/DeviceContext';

const originOptions = [
  { origin: 'camera', icon: 'camera-outline', label: 'Take a photo' },
  { origin: 'photoLibrary', icon: 'image-outline', label: 'Choose from library' },
] as const;

const deniedMessages = {
  camera: "Highbeam can't use your camera. Choose from your library, or skip the photo.",
  photoLibrary: "Highbeam can't open your photos. Take one with the camera, or skip the photo.",
};

type ImageOriginSheetProps = { title: string; picker: ReturnType<typeof useImagePicker> };

/**
 * Offers the camera, the photo library and the photo of an interrupted pick. When an origin is
 * denied, it offers the other, or skipping.
 */
export function ImageOriginSheet({ title, picker }: ImageOriginSheetProps) {
  const { permissions } = useDevice();
  const { status, deniedOrigin, recoverableImage, closeSheet, pickImage, recoverImage } = picker;

  function openSettings() {
    closeSheet();
    void permissions.openSettings();
  }

  if (status === 'preparing') {
    return (
      <Sheet isOpen title={title} onClose={closeSheet}>
        <Notice tone="neutral" icon="timer-sand" message="Getting your photo ready…" />
        <Button label="Cancel" variant="outline" onPress={closeSheet} />
      </Sheet>
    );
  }

  return (
    <Sheet isOpen={status === 'choosing'} title={title} onClose={closeSheet}>
      {deniedOrigin && <Notice tone="warning" message={deniedMessages[deniedOrigin]} />}
      <View>
        {recoverableImage && (
          <ListRow
            title="Use your last photo"
            subtitle="Highbeam closed before it was added."
            leading={
              // It can be a licence photo, which stays out of the disk cache.
              <RemoteImage
                url={recoverableImage.uri}
                cachePolicy="memory"
                style={styles.thumbnail}
              />
            }
            onPress={() => void recoverImage(recoverableImage)}
            style={styles.recoveryRow}
          />
        )}
        {originOptions
          .filter(({ origin }) => origin !== deniedOrigin)
          .map(({ origin, icon, label }) => (
            <ListRow
              key={origin}
              title={label}
              icon={icon}
              onPress={() => void pickImage(origin)}
            />
          ))}
        {deniedOrigin && (
          <ListRow title="Open Settings" icon="cog-outline" onPress={openSettings} />
        )}
      </View>
      <Button label={deniedOrigin ? 'Skip' : 'Cancel'} variant="outline" onPress={closeSheet} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  recoveryRow: { marginBottom: spacing.sm },
  thumbnail: { width: 56, height: 56, borderRadius: radii.input },
});
