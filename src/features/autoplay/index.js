export {default as AutoplayScreen} from './AutoplayScreen';
