import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

/** Returns true when loading has ended. If it failed, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ Literata_400Regular, Literata_600SemiBold, ...MaterialCommunityIcons.font });
  return isLoaded || error !== null;
}
