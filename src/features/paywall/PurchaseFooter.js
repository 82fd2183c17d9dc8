import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Row from '../../components/Row';
import ScreenFooter from '../../components/ScreenFooter';
import {useControllers} from '../../hooks/appContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useTransaction} from '../../hooks/useTransaction';

const PurchaseFooter = ({status, plan, onRetry}) => {
  const navigation = useNavigation();
  const {entitlement} = useControllers();
  const [message, setMessage] = useState(null);
  const [isPurchasing, handleBuy] = useTransaction(
    () => entitlement.purchasePlan(plan.productId),
    setMessage,
  );
  const [isRestoring, handleRestore] = useTransaction(
    entitlement.restorePurchases,
    setMessage,
  );
  const visibleMessage = isPurchasing || isRestoring ? null : message;
  useAnnouncement(visibleMessage);

  const getMainButtonProps = () => {
    if (isPurchasing || status === 'loading') {
      return {label: 'Waiting for the store', isBusy: true};
    }
    return plan
      ? {label: `Buy for ${plan.price} a ${plan.period}`, onPress: handleBuy}
      : {label: 'Retry', icon: 'refresh', onPress: onRetry};
  };

  const openDocument = documentId =>
    navigation.navigate('Document', {documentId});

  return (
    <ScreenFooter style={styles.footer}>
      {visibleMessage && (
        <Banner
          isCompact
          icon="information-circle-outline"
          message={visibleMessage}
        />
      )}
      <Button disabled={isRestoring} {...getMainButtonProps()} />
      <AppText isCentered isCompact variant="caption" color="textSecondary">
        Renews until you cancel in your store account.
      </AppText>
      <Row style={styles.links}>
        <Button
          label="Restore"
          variant="text"
          disabled={isPurchasing}
          isBusy={isRestoring}
          onPress={handleRestore}
        />
        <Button
          label="Terms"
          variant="text"
          onPress={() => openDocument('terms')}
        />
        <Button
          label="Privacy"
          variant="text"
          onPress={() => openDocument('privacy')}
        />
      </Row>
    </ScreenFooter>
  );
};

const styles = StyleSheet.create({
  footer: {gap: 8, paddingBottom: 0},
  links: {justifyContent: 'space-evenly', marginTop: -8},
});

export default PurchaseFooter;
