import {StyleSheet, TextInput} from 'react-native';
import {
  COMPACT_FONT_SCALE,
  fontFamilies,
  MIN_TOUCH_SIZE,
  radii,
  useColors,
} from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Surface from './Surface';

export const CATALOG_SEARCH_LABEL = 'Search English or Hindi';

const SearchField = ({label, value, onChangeText, autoFocus}) => {
  const colors = useColors();

  return (
    <Surface style={styles.field}>
      <Icon name="search" size={20} color="textSecondary" />
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        onChangeText={onChangeText}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        style={[styles.input, {color: colors.text}]}
        value={value}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconColor="textSecondary"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </Surface>
  );
};

const styles = StyleSheet.create({
  field: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: radii.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    // The surrounding field is the visible control.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

export const searchFieldStyle = styles.field;

export default SearchField;
