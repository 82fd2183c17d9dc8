import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import HindiText from '../../components/HindiText';
import Row from '../../components/Row';
import ScreenBody from '../../components/ScreenBody';
import SectionHeading from '../../components/SectionHeading';
import {MIN_TOUCH_SIZE} from '../../theme';

const SUGGESTION_GROUPS = [
  {
    title: 'In English',
    Label: AppText,
    queries: ['how much', 'water', 'bathroom', 'doctor', 'thank you', 'sorry'],
  },
  {
    title: 'In Hindi, spelled your way',
    Label: AppText,
    queries: ['namaste', 'theek hai', 'achha', 'dhanyawad'],
  },
  {title: 'In Hindi script', Label: HindiText, queries: ['मदद', 'दोस्त', 'माँ']},
];

const SearchSuggestions = ({onSelect}) => (
  <ScreenBody>
    {SUGGESTION_GROUPS.map(({title, Label, queries}) => (
      <Fragment key={title}>
        <SectionHeading>{title}</SectionHeading>
        <Row gap={8} style={styles.group}>
          {queries.map(query => (
            <Card
              key={query}
              aria-label={`Search for ${query}`}
              onPress={() => onSelect(query)}
              style={styles.suggestion}>
              <Label color="primary">{query}</Label>
            </Card>
          ))}
        </Row>
      </Fragment>
    ))}
  </ScreenBody>
);

const styles = StyleSheet.create({
  group: {flexWrap: 'wrap', marginBottom: 8},
  suggestion: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 18,
    paddingVertical: 4,
  },
});

export default SearchSuggestions;
