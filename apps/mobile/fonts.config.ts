import { FONT_FAMILIES } from './src/ui/theme';

const LATIN_PACKAGE = '@expo-google-fonts/ibm-plex-sans';
const ARABIC_PACKAGE = '@expo-google-fonts/ibm-plex-sans-arabic';

const FAMILIES = [
  {
    fontFamily: FONT_FAMILIES.ltr,
    fontDefinitions: [
      { weight: 400, path: `${LATIN_PACKAGE}/400Regular/IBMPlexSans_400Regular.ttf` },
      { weight: 600, path: `${LATIN_PACKAGE}/600SemiBold/IBMPlexSans_600SemiBold.ttf` },
    ],
  },
  {
    fontFamily: FONT_FAMILIES.rtl,
    fontDefinitions: [
      { weight: 400, path: `${ARABIC_PACKAGE}/400Regular/IBMPlexSansArabic_400Regular.ttf` },
      { weight: 600, path: `${ARABIC_PACKAGE}/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf` },
    ],
  },
];

/** Android is told each file's family and weight. iOS reads both from the file's name table. */
export const FONT_PLUGIN_OPTIONS = {
  android: { fonts: FAMILIES },
  ios: { fonts: FAMILIES.flatMap((family) => family.fontDefinitions).map(({ path }) => path) },
};
