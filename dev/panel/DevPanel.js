import {useState, useSyncExternalStore} from 'react';
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from 'react-native';

import {BILLING_CONTROLS} from './billingControls';
import OptionGroup from './OptionGroup';
import PanelButton from './PanelButton';
import {PANEL_COLORS} from './panelColors';

const DevPanel = ({billing}) => {
  const [isOpen, setIsOpen] = useState(false);
  const billingState = useSyncExternalStore(
    billing.subscribe,
    billing.getState,
  );
  const handleClose = () => setIsOpen(false);

  return (
    <>
      <Pressable
        aria-label="Developer panel"
        role="button"
        onPress={() => setIsOpen(true)}
        style={styles.handle}>
        <View style={styles.handleBar} />
      </Pressable>
      <Modal onRequestClose={handleClose} transparent visible={isOpen}>
        <View style={styles.backdrop}>
          <ScrollView
            contentContainerStyle={styles.content}
            style={styles.card}>
            <Text role="heading" style={styles.title}>
              Fake store
            </Text>
            {BILLING_CONTROLS.map(({field, options, title}) => (
              <OptionGroup
                key={field}
                onSelect={value => billing.setState({[field]: value})}
                options={options}
                selectedValue={billingState[field]}
                title={title}
              />
            ))}
            <Text style={styles.note}>
              The app sees a new subscription state at its next check: reload,
              leave the Paywall or return to the foreground.
            </Text>
            <PanelButton
              role="button"
              label="Close panel"
              onPress={handleClose}
            />
          </ScrollView>
        </View>
      </Modal>
    </>
  );
};

const styles = StyleSheet.create({
  // Narrower than the 16 pt screen margin, so it covers no control.
  handle: {
    alignItems: 'flex-end',
    height: 64,
    justifyContent: 'center',
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 14,
  },
  handleBar: {
    backgroundColor: PANEL_COLORS.handle,
    borderBottomLeftRadius: 5,
    borderTopLeftRadius: 5,
    height: 44,
    width: 5,
  },
  backdrop: {
    alignItems: 'center',
    backgroundColor: PANEL_COLORS.backdrop,
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 60,
  },
  card: {
    backgroundColor: PANEL_COLORS.surface,
    borderRadius: 20,
    flexGrow: 0,
    maxWidth: 420,
    width: '100%',
  },
  content: {gap: 16, padding: 16},
  title: {color: PANEL_COLORS.text, fontSize: 20, fontWeight: '700'},
  note: {color: PANEL_COLORS.mutedText, fontSize: 13, lineHeight: 18},
});

export default DevPanel;
