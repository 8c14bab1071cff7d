import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';

/** Loads Fraunces. Returns true once it has loaded or failed; titles then use the system font. */
export function useDisplayFont(): boolean {
  const [isLoaded, error] = useFonts({ Fraunces_600SemiBold });
  return isLoaded || error !== null;
}
