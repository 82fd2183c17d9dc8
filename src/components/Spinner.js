import {ActivityIndicator, View} from 'react-native';
import {useColors} from '../theme';

const Spinner = ({color = 'primary'}) => {
  const colors = useColors();
  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} />
    </View>
  );
};

export default Spinner;
