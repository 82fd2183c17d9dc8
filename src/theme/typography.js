import {NotoSansDevanagari_600SemiBold} from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import {Nunito_600SemiBold} from '@expo-google-fonts/nunito/600SemiBold';
import {Nunito_800ExtraBold} from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';

// Each weight is a family: on Android, `fontWeight` on a runtime font selects the system font.
export const fontFamilies = {
  regular: 'Nunito-SemiBold',
  bold: 'Nunito-ExtraBold',
  hindi: 'NotoSansDevanagari-SemiBold',
};

export const fontAssets = {
  [fontFamilies.regular]: Nunito_600SemiBold,
  [fontFamilies.bold]: Nunito_800ExtraBold,
  [fontFamilies.hindi]: NotoSansDevanagari_600SemiBold,
  ...Ionicons.font,
};

const {regular, bold} = fontFamilies;

export const textVariants = {
  title: {fontFamily: bold, fontSize: 28},
  heading: {fontFamily: bold, fontSize: 22},
  body: {fontFamily: regular, fontSize: 17},
  bodyBold: {fontFamily: bold, fontSize: 17},
  callout: {fontFamily: regular, fontSize: 15},
  calloutBold: {fontFamily: bold, fontSize: 15},
  caption: {fontFamily: regular, fontSize: 13},
  captionBold: {fontFamily: bold, fontSize: 13},
};

/** Body text can double, and larger text grows by the same number of points. */
export const getMaxFontScale = fontSize =>
  1 + Math.min(1, textVariants.body.fontSize / fontSize);

/** The limit for text in areas that do not scroll. */
export const COMPACT_FONT_SCALE = 1.3;
