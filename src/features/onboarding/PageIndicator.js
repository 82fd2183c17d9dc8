import {range} from 'es-toolkit';
import {StyleSheet} from 'react-native';
import Row from '../../components/Row';
import Surface from '../../components/Surface';

const PageIndicator = ({pageIndex, pageCount}) => (
  <Row
    accessible
    role="img"
    aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
    gap={6}
    style={styles.row}>
    {range(pageCount).map(index => (
      <Surface
        key={index}
        color={index === pageIndex ? 'primary' : 'border'}
        style={[styles.dot, index === pageIndex && styles.currentDot]}
      />
    ))}
  </Row>
);

const styles = StyleSheet.create({
  row: {justifyContent: 'center', marginBottom: 16},
  dot: {width: 8, height: 8, borderRadius: 4},
  currentDot: {width: 26},
});

export default PageIndicator;
