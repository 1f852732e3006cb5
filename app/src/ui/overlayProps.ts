import type { ReactNode } from 'react';

/** Shared by the phone and web implementations of Overlay. */
export interface OverlayProps {
  label: string;
  /** Called on Escape, Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}
