import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { useFonts } from 'expo-font';

/** True once text can be drawn, if need be in the system's face. */
export function useTypefaces(): boolean {
  const [areLoaded, error] = useFonts({ Inter_400Regular, Inter_600SemiBold, PlusJakartaSans_700Bold });
  return areLoaded || error !== null;
}
