export const SLOW_SPEED = 0.75;

export const SPEAKER_GENDER_OPTIONS = [
  {value: 'female', label: 'A woman'},
  {value: 'male', label: 'A man'},
];
