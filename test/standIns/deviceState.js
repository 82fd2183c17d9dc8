const createEmitter = () => {
  const listeners = new Set();
  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

export const createFakeAppState = () => {
  const {emit, subscribe} = createEmitter();
  return {subscribe, setForeground: emit};
};

export const createFakeNetwork = ({isOnline}) => {
  const {emit, subscribe} = createEmitter();
  const network = {
    isOnline,
    setOnline: value => {
      network.isOnline = value;
      emit(value);
    },
    subscribe: listener => {
      listener(network.isOnline);
      return subscribe(listener);
    },
  };
  return network;
};
