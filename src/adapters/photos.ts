import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export type PhotoOrigin = 'camera' | 'gallery';

/** A cancelled pick has no uris. */
export type PickResult = { status: 'picked'; uris: string[] } | { status: 'denied' };

export interface PhotoSource {
  /** Resolves to at most `limit` compressed JPEG files. */
  pickPhotos: (origin: PhotoOrigin, limit: number) => Promise<PickResult>;
  /** Returns, only once, the photos of a pick during which Android destroyed the activity. */
  getPendingPhotos: () => Promise<string[]>;
}

/** Builds the multipart body of POST /photos from a picked uri. */
export type CreatePhotoForm = (uri: string) => Promise<FormData>;

export const maxEdgePixels = 1600;
const jpegQuality = 0.75;

// Every photo is re-encoded, because iOS may return HEIC, which the server cannot decode.
async function compressPhoto({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxEdgePixels) {
    context.resize(width > height ? { width: maxEdgePixels } : { height: maxEdgePixels });
  }
  const image = await context.renderAsync();
  const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality });
  image.release();
  context.release();
  return file.uri;
}

// One at a time: a decoded 50-megapixel photo takes 200 MB.
async function compressPhotos(assets: ImagePicker.ImagePickerAsset[]): Promise<string[]> {
  const uris: string[] = [];
  for (const asset of assets) {
    uris.push(await compressPhoto(asset));
  }
  return uris;
}

async function pickPhotos(origin: PhotoOrigin, limit: number): Promise<PickResult> {
  // The system gallery picker needs no permission.
  if (origin === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const { assets } =
    origin === 'camera'
      ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
      : await ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
        });
  // Older Android pickers ignore selectionLimit.
  return { status: 'picked', uris: await compressPhotos(assets?.slice(0, limit) ?? []) };
}

async function getPendingPhotos(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? compressPhotos(result.assets ?? []) : [];
}

export const nativePhotoSource: PhotoSource = { pickPhotos, getPendingPhotos };

export const createNativePhotoForm: CreatePhotoForm = (uri) => {
  const form = new FormData();
  // React Native streams a {uri, name, type} part from disk. The DOM types know only Blob.
  form.append('photo', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return Promise.resolve(form);
};
