export {default as FullScreenCardScreen} from './FullScreenCardScreen';
