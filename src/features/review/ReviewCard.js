import {useState} from 'react';
import MediaNotice from '../../components/MediaNotice';
import ScreenBody from '../../components/ScreenBody';
import TapGuard from '../../components/TapGuard';
import {useAppStore, useControllers, useGetState} from '../../hooks/appContext';
import {useAudioStatus} from '../../hooks/useMedia';
import {useSpeakerForm} from '../../hooks/useSpeakerForm';
import {isErrorStatus} from '../../store/mediaSlice';
import CardFace from './CardFace';
import GradePanel from './GradePanel';
import RecallPanel from './RecallPanel';

const ReviewCard = ({item, onGrade}) => {
  const getState = useGetState();
  const {playback, recording} = useControllers();
  const form = useSpeakerForm(item);
  const hasGuideAudio = !isErrorStatus(useAudioStatus(form.audioKey));
  const [isRevealed, setIsRevealed] = useState(false);
  // A recording from before this card would reveal the answer, so it is not offered.
  const [earlierRecording] = useState(() => getState().recordings[item.id]);
  const selectHasNewRecording = state =>
    item.id in state.recordings &&
    state.recordings[item.id] !== earlierRecording;
  const hasNewRecording = useAppStore(selectHasNewRecording);

  const handleReveal = async () => {
    await recording.stopRecording();
    setIsRevealed(true);
    const hasRecording = selectHasNewRecording(getState());
    if (hasGuideAudio && hasRecording) {
      playback.playComparison(form, item.id);
    } else if (hasGuideAudio) {
      playback.playGuide(form);
    } else if (hasRecording) {
      playback.playRecording(item.id);
    }
  };

  return (
    <>
      <ScreenBody>
        <MediaNotice audioKeys={[form.audioKey]} />
        <CardFace item={item} form={form} isRevealed={isRevealed} />
      </ScreenBody>
      <TapGuard key={isRevealed}>
        {isRevealed ? (
          <GradePanel item={item} form={form} onGrade={onGrade} />
        ) : (
          <RecallPanel
            item={item}
            hasRecording={hasNewRecording}
            onReveal={handleReveal}
          />
        )}
      </TapGuard>
    </>
  );
};

export default ReviewCard;
