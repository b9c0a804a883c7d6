import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';
import { AppError } from '../../rules/AppError';
import { canReadPhotos } from '../../rules/photos';
import { photoLibrary } from './photoLibrary';

/** Matches AssetNotFoundException (both platforms) and AssetPropertyNotFoundException (Android), wrapped or not. */
function isMissingAssetError(error) {
    return /not found/i.test(error.message);
}

/** False for a photo that was deleted or that the app may no longer see. */
export async function doesPhotoExist(assetId) {
    // Without access, a lookup opens the permission dialog on iOS and rejects on Android.
    if (!canReadPhotos(await photoLibrary.getAccess())) return false;
    try {
        await new Asset(assetId).getFilename();
        return true;
    } catch (error) {
        if (isMissingAssetError(error)) return false;
        throw error;
    }
}

/** The file:// URI of a library photo. It rejects for an iCloud-only photo, which getUri() would download. */
export async function getPhotoFileUri(assetId) {
    if (!(await doesPhotoExist(assetId))) {
        throw new AppError('scan.errors.photoMissing', `Asset ${assetId} is not in the photo library`);
    }
    const asset = new Asset(assetId);
    if (Platform.OS === 'ios' && (await asset.getIsInCloud())) {
        throw new AppError('scan.errors.photoInCloud', `Asset ${assetId} is stored only in iCloud`);
    }
    return asset.getUri();
}
