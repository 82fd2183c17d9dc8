import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import IllustrationTile from '../../components/IllustrationTile';
import Row from '../../components/Row';
import {useCategorySummary} from '../../hooks/useCategorySummary';
import {useLayout} from '../../hooks/useLayout';
import {getTint} from '../../theme';

const CategoryTitle = ({category}) => {
  const {isShort} = useLayout();
  const {summary} = useCategorySummary(category);

  return (
    <Row gap={14}>
      <IllustrationTile
        name={category.iconKey}
        tint={getTint(category.order)}
        size={isShort ? 52 : 64}
      />
      <View style={styles.text}>
        <AppText
          isCompact
          role="heading"
          variant={isShort ? 'heading' : 'title'}>
          {category.name}
        </AppText>
        <AppText isCompact color="textSecondary">
          {summary}
        </AppText>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  text: {flex: 1},
});

export default CategoryTitle;
