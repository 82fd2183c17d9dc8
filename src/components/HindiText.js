import {fontFamilies} from '../theme';
import AppText from './AppText';

// Phones clip glyphs to the line box, and Devanagari has marks above and below the letters.
export const HINDI_LINE_HEIGHT = 1.6;

const HindiText = ({size = 20, style, ...textProps}) => (
  <AppText
    accessibilityLanguage="hi"
    lineHeightRatio={HINDI_LINE_HEIGHT}

    style={[{fontFamily: fontFamilies.hindi, fontSize: size}, style]}
    {...textProps}
  />
);

export default HindiText;
