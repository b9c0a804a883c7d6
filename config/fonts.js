import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';
import { NotoSansThai_600SemiBold } from '@expo-google-fonts/noto-sans-thai/600SemiBold';
import { NotoSansThai_700Bold } from '@expo-google-fonts/noto-sans-thai/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_ASSETS = {
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    NotoSansThai_400Regular,
    NotoSansThai_600SemiBold,
    NotoSansThai_700Bold,
    ...Ionicons.font,
};

const LATIN_FAMILIES = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };
const THAI_FAMILIES = {
    regular: 'NotoSansThai_400Regular',
    semibold: 'NotoSansThai_600SemiBold',
    bold: 'NotoSansThai_700Bold',
};

/** A native text view takes one family, so text with any Thai letter uses Noto Sans Thai, which also covers Latin. */
export function getFontFamily(text, weight = 'regular') {
    return (/[ก-ฮ๐-๙]/.test(text) ? THAI_FAMILIES : LATIN_FAMILIES)[weight];
}
