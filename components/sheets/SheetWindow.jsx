import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { SheetHostContext } from '@/contexts/SheetHostContext';
import { useSheet } from '@/hooks/useSheet';
import { Toasts } from '../Toasts';

/**
 * Lifts a sheet above the app. When two stacked modals close together, iOS dismisses only the upper
 * one and the other blocks the screen, so there a sheet opened from a sheet shares its modal.
 */
export function SheetWindow({ title, onClose, children }) {
  const isFocused = useIsFocused();
  const isInner = Boolean(useContext(SheetHostContext));
  const [inner, openInner] = useSheet();
  if (isInner) {
    return (
      <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
        {children}
        <Toasts />
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isFocused}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <SheetHostContext value={Platform.OS === 'ios' ? openInner : null}>
        {children}
        <Toasts />
        {inner}
      </SheetHostContext>
    </Modal>
  );
}
