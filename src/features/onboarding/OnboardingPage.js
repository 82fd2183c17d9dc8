import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import HeroCard from '../../components/HeroCard';
import ScreenBody from '../../components/ScreenBody';

const OnboardingPage = ({
  page: {Artwork, title, message},
  width,
  isCurrent,
}) => (
  <View aria-hidden={!isCurrent} style={[styles.page, {width}]}>
    <ScreenBody tabIndex={isCurrent ? 0 : -1} style={styles.content}>
      <HeroCard style={styles.hero}>
        <View aria-hidden style={styles.artwork}>
          <Artwork />
        </View>
      </HeroCard>
      <AppText isCentered role="heading" variant="title">
        {title}
      </AppText>
      <AppText
        isCentered
        variant="body"
        color="textSecondary"
        style={styles.message}>
        {message}
      </AppText>
    </ScreenBody>
  </View>
);

const styles = StyleSheet.create({
  page: {flexGrow: 1},
  content: {justifyContent: 'center', paddingBottom: 6},
  hero: {flexGrow: 1, maxHeight: 460, marginBottom: 12},
  artwork: {flexGrow: 1, justifyContent: 'space-around', gap: 8},
  // Three lines, so that the hero has the same height on every page.
  message: {minHeight: 72},
});

export default OnboardingPage;
