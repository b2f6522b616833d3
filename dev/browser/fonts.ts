import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { FONT_FAMILIES } from '@seasick/mobile/src/ui/theme';
import { Asset } from 'expo-asset';

const FONT_FACES = [
  { family: FONT_FAMILIES.ltr, weight: '400', assetId: IBMPlexSans_400Regular },
  { family: FONT_FAMILIES.ltr, weight: '600', assetId: IBMPlexSans_600SemiBold },
  { family: FONT_FAMILIES.rtl, weight: '400', assetId: IBMPlexSansArabic_400Regular },
  { family: FONT_FAMILIES.rtl, weight: '600', assetId: IBMPlexSansArabic_600SemiBold },
];

/** Phones have the same faces built in, through expo-font's config plugin. */
export function loadFonts(): void {
  for (const { family, weight, assetId } of FONT_FACES) {
    const source = `url("${Asset.fromModule(assetId).uri}")`;
    const face = new FontFace(family, source, { weight, display: 'swap' });
    document.fonts.add(face);
    face.load().catch((error: unknown) => console.warn(`Font ${family} failed to load`, error));
  }
}
