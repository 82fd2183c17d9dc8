import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Surface from './Surface';
import WriteErrorBanner from './WriteErrorBanner';

/** Set `hasBottomInset` to false when a tab bar or a BottomPanel covers that inset. */
const Screen = ({hasBottomInset = true, avoidsKeyboard = false, children}) => {
  const insets = useSafeAreaInsets();

  return (
    <Surface
      color="background"
      style={[
        styles.fill,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: hasBottomInset ? insets.bottom : 0,
        },
      ]}>
      <WriteErrorBanner />
      <KeyboardAvoidingView
        behavior="padding"
        enabled={avoidsKeyboard}
        style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </Surface>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default Screen;
