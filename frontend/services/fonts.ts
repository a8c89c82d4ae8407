import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import Feather from '@expo/vector-icons/Feather';
import { FontDisplay, loadAsync, type FontSource } from 'expo-font';
import { FONTS } from '@/lib/theme';

const isWeb = process.env.EXPO_OS === 'web';
const source = (uri: number): FontSource => (isWeb ? { uri, display: FontDisplay.SWAP } : uri);

/** A browser draws at once and swaps the font in later; a phone must have it before drawing. */
export async function loadFonts(): Promise<void> {
  const loading = Promise.allSettled([
    Feather.loadFont(),
    loadAsync({
      [FONTS.normal]: source(Figtree_400Regular),
      [FONTS.semibold]: source(Figtree_600SemiBold),
      [FONTS.bold]: source(Figtree_700Bold),
      [FONTS.extrabold]: source(Figtree_800ExtraBold),
    }),
  ]);
  if (!isWeb) await loading;
}
