import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import {useLayout} from '../../hooks/useLayout';

const BENEFITS = [
  'All 900 phrases and 400 words',
  'Picture match and both builder games',
  'Download everything for offline use',
];

const Benefits = () => {
  const {isShort} = useLayout();

  return (
    <View style={!isShort && styles.spaciousList}>
      {BENEFITS.map(benefit => (
        <Row key={benefit} gap={10}>
          <Icon name="checkmark-circle" size={22} color="success" />
          <AppText
            variant={isShort ? 'captionBold' : 'calloutBold'}
            style={styles.benefit}>
            {benefit}
          </AppText>
        </Row>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  spaciousList: {gap: 8, padding: 4},
  benefit: {flex: 1},
});

export default Benefits;
