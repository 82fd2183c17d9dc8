export {default as DocumentScreen} from './DocumentScreen';
