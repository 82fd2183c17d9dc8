import Ionicons from '@expo/vector-icons/Ionicons';
import {useColors} from '../theme';

const Icon = ({name, size = 22, color = 'text'}) => {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
};

export default Icon;
