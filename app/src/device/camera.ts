import { Camera } from 'expo-camera';

export const IS_CAMERA_SUPPORTED: boolean = true;

/** react-native-image-picker neither asks for this permission on Android nor reports a denial. */
export async function requestCameraPermission(): Promise<boolean> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted;
}

/** Never prompts. */
export function getCameraPermission(): Promise<{ granted: boolean; canAskAgain: boolean }> {
  return Camera.getCameraPermissionsAsync();
}
