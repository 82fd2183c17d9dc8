import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import HeroCard from '../../components/HeroCard';
import ScreenBody from '../../components/ScreenBody';

const OnboardingPage = ({
  page: {Artwork, title, message},
  width,
  isCurrent,
}) => (
  <ScreenBody
    aria-hidden={!isCurrent}
    tabIndex={isCurrent ? 0 : -1}
    style={[styles.page, {width}]}>
    <HeroCard aria-hidden style={styles.hero}>
      <Artwork />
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
);

const styles = StyleSheet.create({
  page: {justifyContent: 'center', paddingBottom: 6},
  hero: {
    flexGrow: 1,
    maxHeight: 460,
    justifyContent: 'space-around',
    gap: 8,
    marginBottom: 12,
  },
  // Three lines, so that the hero has the same height on every page.
  message: {minHeight: 72},
});

export default OnboardingPage;
