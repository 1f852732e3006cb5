import type { ReactElement } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayProps } from './overlayProps';

/**
 * A modal layer over the whole window. Overlays stack in the order in which they mount.
 *
 * On iOS a Modal is a presented view controller, and UIKit refuses to present one while a sibling
 * is open or closing. A FullWindowOverlay is a plain view, so it has no such limit. It also stays
 * above system screens: close it before opening the photo picker or the share sheet.
 */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <View onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
