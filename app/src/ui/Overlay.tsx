import { useState, type ReactElement } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayProps } from './overlayProps';

/**
 * On iOS a Modal is a presented view controller, and UIKit refuses to present one while a sibling
 * is open or closing. A FullWindowOverlay is a plain view, so it has no such limit. It also stays
 * above system screens: close it before opening the photo picker or the share sheet.
 */
function IosOverlay({ onRequestClose, children }: OverlayProps): ReactElement {
  return (
    // Touches bubble through the React tree, so an unhandled one would press the overlay's owner.
    <View style={styles.touchBoundary} onStartShouldSetResponder={() => true}>
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        {/* A flattened view would never receive VoiceOver's escape gesture. */}
        <View
          collapsable={false}
          onAccessibilityEscape={onRequestClose}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </FullWindowOverlay>
    </View>
  );
}

function AndroidOverlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  // An `autoFocus` field that mounts before the dialog's window is shown gets no keyboard.
  const [isShown, setIsShown] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={() => setIsShown(true)}
      onRequestClose={onRequestClose}
    >
      {isShown && children}
    </Modal>
  );
}

/** A modal layer over the whole window. Overlays stack in the order in which they mount. */
export const Overlay = Platform.OS === 'ios' ? IosOverlay : AndroidOverlay;

const styles = StyleSheet.create({ touchBoundary: { position: 'absolute' } });
