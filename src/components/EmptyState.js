import {StyleSheet, View} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import AppText from './AppText';
import Button from './Button';
import IllustrationTile from './IllustrationTile';

/** An empty, error or locked state. `action` is an optional set of Button props. */
const EmptyState = ({
  illustration,
  tint = 'yellowTint',
  title,
  message,
  action,
  isSmall = false,
}) => {
  const {isShort} = useLayout();

  return (
    <View style={styles.container}>
      <IllustrationTile
        name={illustration}
        tint={tint}
        size={isSmall || isShort ? 88 : 148}
      />
      <AppText isCentered role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText
        isCentered
        variant={isSmall ? 'callout' : 'body'}
        color="textSecondary">
        {message}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 16,
  },
  title: {marginTop: 10},
  action: {minWidth: 236, marginTop: 10},
});

export default EmptyState;
