export {default as DownloadOfferSheet} from './DownloadOfferSheet';
export {default as PaywallScreen} from './PaywallScreen';
