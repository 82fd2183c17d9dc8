import {StyleSheet} from 'react-native';
import {radii} from '../theme';
import Illustration from './Illustration';
import Surface from './Surface';

const IllustrationTile = ({name, tint, size = 56}) => (
  <Surface
    color={tint}
    style={[
      {
        width: size,
        height: size,
        borderRadius: size / 3,
        borderBottomLeftRadius: radii.tight,
      },
      styles.tile,
    ]}>
    <Illustration name={name} size={Math.round(size * 0.68)} />
  </Surface>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IllustrationTile;
