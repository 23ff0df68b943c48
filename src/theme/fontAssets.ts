import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import OpenDyslexic_400Regular from 'open-dyslexic/ttf/OpenDyslexic-Regular.ttf';

/** Loaded before the first screen. */
export const INTERFACE_FONT_ASSETS = {
  Literata_400Regular,
  Literata_400Regular_Italic,
  Literata_600SemiBold,
};

/** Loaded when the font picker is shown, so that each name appears in its own font. */
export const FONT_SAMPLE_ASSETS = {
  AtkinsonHyperlegible_400Regular,
  Lora_400Regular,
  NotoSans_400Regular,
  Nunito_400Regular,
  OpenDyslexic_400Regular,
};
