import {Pressable, StyleSheet, Text} from 'react-native';

import {PANEL_COLORS} from './panelColors';

const PanelButton = ({isSelected, label, ...pressableProps}) => (
  <Pressable
    {...pressableProps}
    style={({pressed}) => [
      styles.button,
      isSelected && styles.selectedButton,
      pressed && styles.pressedButton,
    ]}>
    <Text style={[styles.label, isSelected && styles.selectedLabel]}>
      {label}
    </Text>
  </Pressable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: PANEL_COLORS.control,
    borderRadius: 10,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 44,
    paddingHorizontal: 6,
  },
  selectedButton: {backgroundColor: PANEL_COLORS.accent},
  pressedButton: {opacity: 0.7},
  label: {color: PANEL_COLORS.text, fontSize: 13, fontWeight: '600'},
  selectedLabel: {color: PANEL_COLORS.surface},
});

export default PanelButton;
