import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import AppText from './AppText';
import BottomPanel from './BottomPanel';
import Button from './Button';
import IllustrationTile from './IllustrationTile';
import SlideIn from './SlideIn';
import Surface from './Surface';

/** A modal bottom sheet, visible while mounted. Android back and the backdrop cancel it. */
const ConfirmationSheet = ({
  illustration,
  tint = 'redTint',
  title,
  message,
  confirmLabel,
  confirmVariant,
  cancelLabel,
  onConfirm,
  onCancel,
}) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={title}
    onRequestClose={onCancel}>
    <Surface color="scrim" style={styles.container}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onCancel}
        style={styles.backdrop}
      />
      <SlideIn
        offsetY={200}
        style={styles.sheet}
        onAccessibilityEscape={onCancel}>
        <BottomPanel style={styles.sheet}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <IllustrationTile name={illustration} tint={tint} size={88} />
            <AppText isCentered role="heading" variant="heading">
              {title}
            </AppText>
            <AppText isCentered color="textSecondary">
              {message}
            </AppText>
          </ScrollView>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={confirmVariant}
              onPress={onConfirm}
            />
            {cancelLabel && (
              <Button label={cancelLabel} variant="text" onPress={onCancel} />
            )}
          </View>
        </BottomPanel>
      </SlideIn>
    </Surface>
  </Modal>
);

const styles = StyleSheet.create({
  container: {flex: 1},
  backdrop: {flex: 1, minHeight: 60},
  sheet: {flexShrink: 1},
  content: {alignItems: 'center', gap: 10, padding: 8},
  actions: {gap: 4},
});

export default ConfirmationSheet;
