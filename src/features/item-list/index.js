export {default as ItemListScreen} from './ItemListScreen';
