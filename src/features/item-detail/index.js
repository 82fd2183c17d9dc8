export {default as ItemDetailScreen} from './ItemDetailScreen';
