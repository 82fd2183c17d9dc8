import {useState} from 'react';
import {useControllers} from '../../hooks/appContext';
import {useSetting} from '../../hooks/useSetting';
import {useSpeakerForm} from '../../hooks/useSpeakerForm';

/** Switches one item between its two forms without changing the "I speak as" setting. */
export const useFormSwitch = item => {
  const {playback} = useControllers();
  const [speakerGender] = useSetting('speakerGender');
  const isDefaultFeminine = useSpeakerForm(item) !== item;
  // A switch applies only to the item and the setting that it was made with.
  const [lastSwitch, setLastSwitch] = useState(null);
  const isSwitched =
    lastSwitch?.item === item && lastSwitch.speakerGender === speakerGender;

  const switchForm = () => {
    playback.stopPlayback();
    setLastSwitch(isSwitched ? null : {item, speakerGender});
  };

  return {
    isFeminine: isSwitched ? !isDefaultFeminine : isDefaultFeminine,
    switchForm,
  };
};
