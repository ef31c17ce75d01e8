// Subpath imports: the packages' roots would bundle every weight and icon set.
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_400Regular_Italic } from '@expo-google-fonts/noto-sans/400Regular_Italic';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Platform, type TextStyle } from 'react-native';

function getFontFamily(name: string): string {
  return Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;
}

export const fontFaces = {
  regular: { fontFamily: getFontFamily('NotoSans_400Regular'), fontWeight: 'normal' },
  italic: { fontFamily: getFontFamily('NotoSans_400Regular_Italic'), fontWeight: 'normal' },
  // The weight makes the system's CJK fallback bold too. On Android it would replace the loaded font with the system's.
  bold: { fontFamily: getFontFamily('NotoSans_700Bold'), fontWeight: Platform.OS === 'android' ? 'normal' : 'bold' },
} satisfies Record<string, TextStyle>;

/** Returns true once text can be drawn. A browser redraws text when its font arrives, so it need not wait. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({
    NotoSans_400Regular,
    NotoSans_400Regular_Italic,
    NotoSans_700Bold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null || Platform.OS === 'web';
}
