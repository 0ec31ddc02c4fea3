import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_700Bold } from '@expo-google-fonts/lora/700Bold';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';

export const FONT_ASSETS = {
  Lora_400Regular,
  Lora_700Bold,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
};
