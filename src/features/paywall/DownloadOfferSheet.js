import ConfirmationSheet from '../../components/ConfirmationSheet';
import {formatFileSize} from '../../domain/format';
import {useAppStore, useControllers} from '../../hooks/appContext';
import {useDownloadSize} from '../../hooks/useDownloadSize';

const OfferContent = ({onClose}) => {
  const {downloads} = useControllers();
  const showToast = useAppStore(state => state.showToast);
  const {cachedBytes, totalBytes} = useDownloadSize();

  const handleDownload = () => {
    downloads.startBulkDownload();
    showToast('Downloading. You can follow it in Settings.');
    onClose();
  };

  const offerProps =
    cachedBytes < totalBytes
      ? {
          message: `Save all audio and pictures (${formatFileSize(totalBytes - cachedBytes)}) to learn without a connection.`,
          confirmLabel: 'Download everything',
          cancelLabel: 'Not now',
          onConfirm: handleDownload,
        }
      : {
          message: 'All audio and pictures are already on this phone.',
          confirmLabel: 'Continue',
          onConfirm: onClose,
        };

  return (
    <ConfirmationSheet
      illustration="party_popper"
      tint="greenTint"
      title="Premium is unlocked"
      onCancel={onClose}
      {...offerProps}
    />
  );
};

/** The success state of a purchase, shown over the screen that it unlocked. */
const DownloadOfferSheet = () => {
  const isVisible = useAppStore(state => state.isDownloadOfferVisible);
  const setIsVisible = useAppStore(state => state.setIsDownloadOfferVisible);
  return isVisible ? (
    <OfferContent onClose={() => setIsVisible(false)} />
  ) : null;
};

export default DownloadOfferSheet;
