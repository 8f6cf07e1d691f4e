import { IBMPlexSansArabic_400Regular } from "@expo-google-fonts/ibm-plex-sans-arabic/400Regular";
import { IBMPlexSansArabic_600SemiBold } from "@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold";
import { IBMPlexSansArabic_700Bold } from "@expo-google-fonts/ibm-plex-sans-arabic/700Bold";

import { fonts } from "@/design/tokens";

export const FONT_ASSETS = {
  [fonts.regular]: IBMPlexSansArabic_400Regular,
  [fonts.semibold]: IBMPlexSansArabic_600SemiBold,
  [fonts.bold]: IBMPlexSansArabic_700Bold
};
