import {useEffect, useEffectEvent, useState} from 'react';
import MediaNotice from '../../components/MediaNotice';
import ScreenBody from '../../components/ScreenBody';
import TapGuard from '../../components/TapGuard';
import {useAppStore, useControllers} from '../../hooks/appContext';
import {useAudioStatus} from '../../hooks/useMedia';
import {useSpeakerForm} from '../../hooks/useSpeakerForm';
import {isErrorStatus} from '../../store/mediaSlice';
import CardFace from './CardFace';
import GradePanel from './GradePanel';
import RecallPanel from './RecallPanel';

const ReviewCard = ({item, onGrade}) => {
  const {playback, recording} = useControllers();
  const form = useSpeakerForm(item);
  const hasGuideAudio = !isErrorStatus(useAudioStatus(form.audioKey));
  const [isRevealed, setIsRevealed] = useState(false);
  const latestRecording = useAppStore(state => state.recordings[item.id]);
  // A recording from before this card would reveal the answer, so it is not offered.
  const [earlierRecording] = useState(latestRecording);
  const hasNewRecording =
    latestRecording !== undefined && latestRecording !== earlierRecording;

  const playAnswer = useEffectEvent(() => {
    if (hasGuideAudio && hasNewRecording) {
      playback.playComparison(form, item.id);
    } else if (hasGuideAudio) {
      playback.playGuide(form);
    } else if (hasNewRecording) {
      playback.playRecording(item.id);
    }
  });

  useEffect(() => {
    if (isRevealed) {
      playAnswer();
    }
  }, [isRevealed]);

  const handleReveal = async () => {
    await recording.stopRecording();
    setIsRevealed(true);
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
