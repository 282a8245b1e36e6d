import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { Files, LocalFile } from '../files';

const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 0.85,
  // By default iOS returns HEIC, which a project member's Android phone may be unable to display.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** The size is read from the copy, because a picker may omit it or report the original's. */
function describeFile(uri: string, fileName?: string | null, mime?: string | null): LocalFile {
  const file = new File(uri);
  return { uri, fileName: fileName ?? file.name, mime: mime ?? 'application/octet-stream', sizeBytes: file.size };
}

export const pickFiles: Files['pickFiles'] = async (source) => {
  if (source === 'documents') {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name, mimeType }) => describeFile(uri, name, mimeType));
  }

  // The system photo picker runs outside the app and needs no permission.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'permission_denied';
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync(PHOTO_OPTIONS)
    : ImagePicker.launchImageLibraryAsync({ ...PHOTO_OPTIONS, allowsMultipleSelection: true }));
  return (assets ?? []).map(({ uri, fileName, mimeType }) => describeFile(uri, fileName, mimeType));
};
