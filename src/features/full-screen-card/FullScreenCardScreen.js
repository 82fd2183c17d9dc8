import {StyleSheet} from 'react-native';
import {getItem} from '../../catalog';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import HindiText from '../../components/HindiText';
import MediaNotice from '../../components/MediaNotice';
import RomanText from '../../components/RomanText';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import {getSpokenForm} from '../../domain/spokenForm';
import {useGuideAudio} from '../../hooks/useGuideAudio';
import {useWakeLock} from '../../hooks/useWakeLock';
import {spacing, useDimensions} from '../../theme';
import {computeFontSize} from './computeFontSize';

const FullScreenCardScreen = ({route}) => {
  const item = getItem(route.params.itemId);
  const form = getSpokenForm(item, route.params.isFeminine);
  const {width, height} = useDimensions();
  const fontSize = computeFontSize(form.hindi, {
    width: width - 2 * spacing.screen,
    height: height / 2,
  });
  const {status, isPlaying, isDisabled, playAudio} = useGuideAudio(form);
  useWakeLock();

  return (
    <Screen>
      <ScreenHeader isModal />
      <ScreenBody style={styles.body}>
        <HindiText isCentered allowFontScaling={false} size={fontSize}>
          {form.hindi}
        </HindiText>
        <RomanText isCentered variant="body">
          {form.roman}
        </RomanText>
        <AppText isCentered variant="body" color="textSecondary">
          {item.english}
        </AppText>
        <MediaNotice audioKeys={[form.audioKey]} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Play"
          icon={isPlaying ? 'volume-high' : 'play'}
          disabled={isDisabled}
          isBusy={status === 'downloading'}
          onPress={playAudio}
        />
      </ScreenFooter>
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: {justifyContent: 'center', gap: 4},
});

export default FullScreenCardScreen;
