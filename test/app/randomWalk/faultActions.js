import dayjs from 'dayjs';

// Recovery is more likely than a fault, so the app is healthy for most of the walk.
const FAULT_WEIGHT = 0.6;
const RECOVERY_WEIGHT = 4;

// Each direction has one offset within the entitlement's tolerance and one beyond it.
const CLOCK_OFFSET_HOURS = [30, 200, -3, -200];

const createPropertyFault = (name, service, property, faultValue = true) => ({
  name,
  isActive: service[property] === faultValue,
  setActive: isActive => {
    service[property] = isActive ? faultValue : !faultValue;
  },
});

const listServiceFaults = ({network, player, recorder, speech, storage}) => [
  {
    name: 'network loss',
    isActive: !network.isOnline,
    setActive: isActive => network.setOnline(!isActive),
  },
  createPropertyFault('read failure', storage, 'shouldFailReads'),
  createPropertyFault('write failure', storage, 'shouldFailWrites'),
  createPropertyFault('player failure', player, 'shouldFail'),
  createPropertyFault('speech failure', speech, 'shouldFail'),
  createPropertyFault('recorder failure', recorder, 'shouldFail'),
  createPropertyFault(
    'permission denial',
    recorder,
    'isPermissionGranted',
    false,
  ),
];

const createToggleAction = ({name, isActive, setActive}) => ({
  name: `${isActive ? 'end' : 'start'} ${name}`,
  weight: isActive ? RECOVERY_WEIGHT : FAULT_WEIGHT,
  run: () => setActive(!isActive),
});

const createClockAction = hours => ({
  name: `move clock ${hours} hours`,
  weight: 1,
  run: () => jest.setSystemTime(dayjs().add(hours, 'hour').toDate()),
});

/** The clock changes only here, because a learner leaves the app to set it. */
export const listBackgroundActions = device => [
  {name: 'foreground', weight: 6, run: () => device.setForeground(true)},
  ...CLOCK_OFFSET_HOURS.map(createClockAction),
];

export const listFaultActions = device => {
  const {billing, recorder, storage} = device.services;
  return [
    ...listServiceFaults(device.services).map(createToggleAction),
    // The app reads storage only at launch.
    {
      name: 'restart',
      weight: storage.shouldFailReads ? 3 : 0.6,
      isRestart: true,
    },
    {
      name: 'background',
      weight: recorder.isRecording ? 12 : 3,
      run: () => device.setForeground(false),
    },
    {
      name: 'expire subscription',
      weight: billing.getState().entitlement === 'active' ? 1.5 : 0,
      run: () => billing.setState({entitlement: 'expired'}),
    },
  ];
};
