import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { PhotoSource, PickedPhoto } from '@/device/photos';

const MAX_WIDTH = 1600;

export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto> {
  // The system's photo picker needs no permission.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
  const { assets } = await (source === 'camera' ? launchCameraAsync() : launchImageLibraryAsync());
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  // Scaling makes the upload small, and saving turns HEIC into JPEG.
  const image = await ImageManipulator.manipulate(asset.uri)
    .resize({ width: Math.min(asset.width || MAX_WIDTH, MAX_WIDTH) })
    .renderAsync();
  const { base64 = '' } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
  return { status: 'picked', base64 };
}
