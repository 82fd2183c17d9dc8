import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../theme';

/** Lays `children` out in two columns, or in one at a large text size. */
const CardGrid = ({children}) => {
  const {isNarrow} = useLayout();

  return (
    <View style={styles.grid}>
      {children.map((child, index) => (
        <View
          key={index}
          style={[styles.cell, isNarrow && styles.fullWidthCell]}>
          {child}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap},
  cell: {flexGrow: 1, width: '40%'},
  fullWidthCell: {width: '100%'},
});

export default CardGrid;
