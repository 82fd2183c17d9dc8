import {Image} from 'expo-image';
import illustrations from '../catalog/illustrations';

const Illustration = ({name, size, style}) => (
  <Image
    aria-hidden
    accessibilityLabel=""
    contentFit="contain"
    source={illustrations[name]}
    style={[{width: size, height: size}, style]}
  />
);

export default Illustration;
