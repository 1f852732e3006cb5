import { createElement, useEffect } from 'react';

/** Unlike React Native's own mock, this reports that it is shown, as the native view does. */
export default function Modal({ onShow, ...props }) {
  useEffect(() => void onShow?.(), []);
  return createElement('Modal', props);
}
