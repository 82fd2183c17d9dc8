import {useSetting} from '../hooks/useSetting';
import AppText from './AppText';

/** Renders nothing while romanization is turned off. */
const RomanText = textProps => {
  const [showRoman] = useSetting('showRoman');
  return showRoman ? <AppText color="primary" {...textProps} /> : null;
};

export default RomanText;
