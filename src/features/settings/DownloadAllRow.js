import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Chevron from '../../components/Chevron';
import Icon from '../../components/Icon';
import LockBadge from '../../components/LockBadge';
import {getMediaErrorMessage} from '../../components/mediaErrorMessage';
import ProgressBar from '../../components/ProgressBar';
import {formatFileSize, formatMegabytes} from '../../domain/format';
import {useAppStore, useControllers} from '../../hooks/appContext';
import {useDownloadSize} from '../../hooks/useDownloadSize';
import {useSetting} from '../../hooks/useSetting';
import {selectIsPremium} from '../../store/entitlementSlice';
import SettingsRow from './SettingsRow';

const ROW_PROPS = {icon: 'cloud-download-outline', title: 'Download all audio'};

const ERROR_MESSAGES = {
  failed: 'Some files didn’t download. Check your connection.',
  diskFull: getMediaErrorMessage('diskFull', 'audio'),
};

const DownloadProgress = ({cachedBytes, totalBytes}) => {
  const {downloads} = useControllers();
  const error = useAppStore(state => state.bulkDownloadError);

  return (
    <View style={styles.progress}>
      <View>
        <SettingsRow
          {...ROW_PROPS}
          description={`${formatMegabytes(cachedBytes)} of ${formatFileSize(totalBytes)}`}>
          <Button
            label="Cancel"
            variant="text"
            onPress={downloads.cancelBulkDownload}
          />
        </SettingsRow>
        <ProgressBar
          label="Download progress"
          fraction={cachedBytes / totalBytes}
        />
      </View>
      {error && (
        <Banner
          icon="cloud-offline-outline"
          message={ERROR_MESSAGES[error]}
          action={{label: 'Retry', onPress: downloads.startBulkDownload}}
        />
      )}
    </View>
  );
};

const DownloadAllRow = () => {
  const navigation = useNavigation();
  const {downloads} = useControllers();
  const isPremium = useAppStore(selectIsPremium);
  const [isRequested] = useSetting('isBulkDownloadRequested');
  const {cachedBytes, totalBytes} = useDownloadSize();

  if (isPremium && cachedBytes === totalBytes) {
    return (
      <SettingsRow
        icon="cloud-done-outline"
        title="All audio is downloaded"
        description="Everything works offline">
        <Icon name="checkmark-circle" color="success" />
      </SettingsRow>
    );
  }

  if (isPremium && isRequested) {
    return (
      <DownloadProgress cachedBytes={cachedBytes} totalBytes={totalBytes} />
    );
  }

  return (
    <SettingsRow
      {...ROW_PROPS}
      description={
        isPremium
          ? `${formatFileSize(totalBytes - cachedBytes)}, with pictures`
          : `${formatFileSize(totalBytes)} · Premium`
      }
      onPress={
        isPremium
          ? downloads.startBulkDownload
          : () => navigation.navigate('Paywall')
      }>
      {isPremium ? <Chevron /> : <LockBadge />}
    </SettingsRow>
  );
};

const styles = StyleSheet.create({
  progress: {gap: 10, paddingBottom: 8},
});

export default DownloadAllRow;
