import {View} from 'react-native';
import {useColors} from '../theme';

/** A View whose background is the theme token `color`. */
const Surface = ({color = 'surface', style, ...viewProps}) => {
  const colors = useColors();
  return (
    <View style={[{backgroundColor: colors[color]}, style]} {...viewProps} />
  );
};

export default Surface;
