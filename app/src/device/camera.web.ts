// The libraries' web cameras load files from CDNs. A phone browser's file chooser offers its own.
export const IS_CAMERA_SUPPORTED: boolean = false;

export async function requestCameraPermission(): Promise<boolean> {
  return false;
}

export async function getCameraPermission(): Promise<{ granted: boolean; canAskAgain: boolean }> {
  return { granted: false, canAskAgain: false };
}
