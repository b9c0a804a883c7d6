import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

export const imagePicker = {
    /** Resolves to the URIs of temporary copies of the chosen images; to none when the user cancels. */
    async presentPicker() {
        const { assets } = await launchImageLibraryAsync({
            mediaTypes: ['images'],
            allowsMultipleSelection: true,
            // These two keep the original bytes, so that a picked photo has the same hash as the scanned one.
            quality: 1,
            preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
        });
        return (assets ?? []).map((asset) => asset.uri);
    },
};
