export const messages = {
  addPhotos: 'Add photos',
  chooseFromGallery: 'Choose from gallery',
  takePhoto: 'Take a photo',
  permissionDenied: {
    gallery: 'Allow access to your photos in settings to add one, or carry on without.',
    camera: 'Allow access to your camera in settings to take a photo, or carry on without.',
  },
  openSettings: 'Open settings',
  unreadable: 'Couldn’t open that photo. Try a JPG or PNG.',
  uploading: 'Uploading photo',
  uploadFailed: 'A photo didn’t upload. Check your connection.',
  retryUpload: 'Upload again',
  photo: (number: number): string => `Photo ${number}`,
  removePhoto: (number: number): string => `Remove photo ${number}`,
};
