import {ActivityIndicator} from 'react-native';
import {useColors} from '../theme';

const Spinner = ({color = 'primary'}) => {
  const colors = useColors();
  return <ActivityIndicator aria-hidden color={colors[color]} />;
};

export default Spinner;
