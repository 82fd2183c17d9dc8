import {StyleSheet, View} from 'react-native';

const Row = ({gap = 12, style, ...viewProps}) => (
  <View style={[styles.row, {gap}, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});

export default Row;
