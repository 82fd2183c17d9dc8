import {useState} from 'react';
import {useSpeakerForm} from '../../hooks/useSpeakerForm';

/** Switches one item between its two forms without changing the "I speak as" setting. */
export const useFormSwitch = item => {
  const defaultForm = useSpeakerForm(item);
  // The switch stops applying when another item or setting changes the default form.
  const [switchedForm, setSwitchedForm] = useState(null);
  const isSwitched = switchedForm === defaultForm;
  const isDefaultFeminine = defaultForm !== item;

  return {
    isFeminine: isSwitched ? !isDefaultFeminine : isDefaultFeminine,
    switchForm: () => setSwitchedForm(isSwitched ? null : defaultForm),
  };
};
