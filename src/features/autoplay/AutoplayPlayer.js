import {useCallback} from 'react';
import FlashCard from '../../components/FlashCard';
import ItemHeadline from '../../components/ItemHeadline';
import MediaNotice from '../../components/MediaNotice';
import ProgressHeader from '../../components/ProgressHeader';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import {useSpeakerForm} from '../../hooks/useSpeakerForm';
import {useWakeLock} from '../../hooks/useWakeLock';
import TransportControls from './TransportControls';
import {useRepetitions} from './useRepetitions';

const AutoplayPlayer = ({items, index, onIndexChange}) => {
  const item = items[index];
  const form = useSpeakerForm(item);
  const handleNext = useCallback(
    () => onIndexChange(index + 1),
    [index, onIndexChange],
  );
  const {phase, togglePause} = useRepetitions(form, handleNext);
  useWakeLock();

  return (
    <Screen hasBottomInset={false}>
      <ProgressHeader index={index} count={items.length} />
      <ScreenBody>
        <MediaNotice audioKeys={[form.audioKey]} />
        <FlashCard item={item}>
          <ItemHeadline form={form} english={item.english} />
        </FlashCard>
      </ScreenBody>
      <TransportControls
        phase={phase}
        onPrevious={index > 0 ? () => onIndexChange(index - 1) : null}
        onTogglePause={togglePause}
        onNext={handleNext}
      />
    </Screen>
  );
};

export default AutoplayPlayer;
