import { Fredoka_400Regular } from '@expo-google-fonts/fredoka/400Regular';
import { Fredoka_500Medium } from '@expo-google-fonts/fredoka/500Medium';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { FontDisplay } from 'expo-font';
import { Platform } from 'react-native';

const file = (uri) => ({ uri, display: FontDisplay.SWAP });

export const FONT_FILES = {
  Fredoka_400Regular: file(Fredoka_400Regular),
  Fredoka_500Medium: file(Fredoka_500Medium),
  Fredoka_600SemiBold: file(Fredoka_600SemiBold),
};

// Fredoka lacks some alphabets. A phone falls back by itself, but a browser would pick a serif.
const family = (name) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const font = {
  regular: family('Fredoka_400Regular'),
  medium: family('Fredoka_500Medium'),
  bold: family('Fredoka_600SemiBold'),
};
