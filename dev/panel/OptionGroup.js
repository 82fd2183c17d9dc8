import {StyleSheet, Text, View} from 'react-native';

import PanelButton from './PanelButton';
import {PANEL_COLORS} from './panelColors';

const OptionGroup = ({onSelect, options, selectedValue, title}) => (
  <View aria-label={title} role="radiogroup">
    <Text style={styles.title}>{title}</Text>
    <View style={styles.options}>
      {options.map(({label, value}) => (
        <PanelButton
          key={label}
          role="radio"
          aria-checked={value === selectedValue}
          isSelected={value === selectedValue}
          label={label}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  title: {color: PANEL_COLORS.mutedText, fontSize: 13, marginBottom: 6},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});

export default OptionGroup;
