export const messages = {
  title: 'Scan a barcode',
  instruction: 'Point the camera at the barcode on the back cover.',
  notIsbn: 'That isn’t a book’s barcode. Look for one that starts with 978 or 979.',
  torchOn: 'Turn on the light',
  torchOff: 'Turn off the light',
  permissionTitle: 'Scanning needs the camera',
  permissionMessage: 'The barcode is read on your phone. No picture is saved or sent.',
  allowCamera: 'Allow camera',
  openSettings: 'Open settings',
  cameraFailed: 'The camera couldn’t start.',
  typeIsbn: 'Type the ISBN instead',
};
