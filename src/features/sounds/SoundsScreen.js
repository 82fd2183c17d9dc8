import {useState} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import sounds from '../../catalog/data/sounds.json';
import AppText from '../../components/AppText';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SegmentedControl from '../../components/SegmentedControl';
import {spacing} from '../../theme';
import LetterCard from './LetterCard';
import PairCard from './PairCard';

const TABS = [
  {
    value: 0,
    label: 'Letters',
    sections: sounds.groups.map(group => ({...group, data: group.letters})),
    renderItem: ({item}) => <LetterCard letter={item} />,
  },
  {
    value: 1,
    label: 'Tricky pairs',
    sections: sounds.contrasts.map(contrast => ({
      ...contrast,
      data: contrast.pairs,
    })),
    renderItem: ({item}) => <PairCard pair={item} />,
  },
];

const renderSectionHeader = ({section}) => (
  <View style={styles.sectionHeader}>
    <AppText role="heading" variant="heading">
      {section.name}
    </AppText>
    <AppText color="textSecondary">{section.description}</AppText>
  </View>
);

const SoundsScreen = () => {
  const [tabIndex, setTabIndex] = useState(0);

  return (
    <Screen>
      <ScreenHeader title="Sounds" />
      <View style={styles.content}>
        <SegmentedControl
          label="Sounds"
          isFullWidth
          options={TABS}
          value={tabIndex}
          onChange={setTabIndex}
        />
      </View>
      <SectionList
        key={tabIndex}
        sections={TABS[tabIndex].sections}
        renderItem={TABS[tabIndex].renderItem}
        renderSectionHeader={renderSectionHeader}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.screen, paddingBottom: 6},
  sectionHeader: {paddingVertical: spacing.gap},
});

export default SoundsScreen;
