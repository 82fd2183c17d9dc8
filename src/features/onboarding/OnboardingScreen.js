import {useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import {useAppStore} from '../../hooks/appContext';
import {spacing, useDimensions} from '../../theme';
import OnboardingPage from './OnboardingPage';
import PageIndicator from './PageIndicator';
import {PAGES} from './pages';

const OnboardingScreen = ({navigation}) => {
  const {width} = useDimensions();
  const isMotionReduced = useReducedMotion();
  const updateSettings = useAppStore(state => state.updateSettings);
  const pagerRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);

  const handleFinish = () => {
    updateSettings({onboarded: true});
    navigation.reset({routes: [{name: 'Home'}]});
  };

  const handleNext = () =>
    pagerRef.current.scrollTo({
      x: (pageIndex + 1) * width,
      animated: !isMotionReduced,
    });

  const handleScroll = event =>
    setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width));

  return (
    <Screen>
      <Button
        label="Skip"
        variant="text"
        onPress={handleFinish}
        style={styles.skipButton}
      />
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        onScroll={handleScroll}
        scrollEventThrottle={16}
        showsHorizontalScrollIndicator={false}
        testID="onboarding-pager">
        {PAGES.map((page, index) => (
          <OnboardingPage
            key={page.title}
            page={page}
            width={width}
            isCurrent={index === pageIndex}
          />
        ))}
      </ScrollView>
      <ScreenFooter>
        <PageIndicator pageIndex={pageIndex} pageCount={PAGES.length} />
        {pageIndex === PAGES.length - 1 ? (
          <Button label="Start learning" onPress={handleFinish} />
        ) : (
          <Button label="Next" onPress={handleNext} />
        )}
      </ScreenFooter>
    </Screen>
  );
};

const styles = StyleSheet.create({
  skipButton: {alignSelf: 'flex-end', marginRight: spacing.screen},
});

export default OnboardingScreen;
