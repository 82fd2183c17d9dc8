import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Ignores touches just after it mounts. It wraps controls that appear where
 * another control was, so that a double tap cannot press both.
 */
const TapGuard = ({style, children}) => {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View collapsable={false} style={[style, !isEnabled && styles.blocked]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  blocked: {pointerEvents: 'box-only'},
});

export default TapGuard;
