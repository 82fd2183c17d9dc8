import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import {useImageSource} from '../hooks/useMedia';
import {isErrorStatus} from '../store/mediaSlice';
import Icon from './Icon';
import Spinner from './Spinner';

/** Without a `label`, the picture is decorative and hidden from screen readers. */
const WordPicture = ({imageKey, size, label = ''}) => {
  const {source, status} = useImageSource(imageKey);
  const dimensions = {width: size, height: size};

  if (source) {
    return (
      <Image
        accessible={label !== ''}
        accessibilityLabel={label}
        contentFit="contain"
        recyclingKey={imageKey}
        source={source}
        style={dimensions}
      />
    );
  }

  return (
    <View style={[styles.placeholder, dimensions]}>
      {status === 'downloading' && <Spinner />}
      {isErrorStatus(status) && (
        <Icon
          name="image-outline"
          size={Math.min(size / 2, 56)}
          color="textSecondary"
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  placeholder: {alignItems: 'center', justifyContent: 'center'},
});

export default WordPicture;
