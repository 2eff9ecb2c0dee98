export const fileLabels = {
  'file.add': 'Add a photo or PDF',
  'file.addPhoto': 'Add a photo',
  'file.takePhoto': 'Take a photo',
  'file.choosePhoto': 'Choose a photo',
  'file.choosePdf': 'Choose a PDF',
  'file.remove': 'Remove {{name}}',
  'file.open': 'Open {{name}}',
  'file.photo': 'Photo',
  'file.pdf': 'PDF',

  'error.too_large': 'This file is too large. The limit is 15 MB.',
  'error.wrong_file_type': 'Use a JPEG, PNG, HEIC or PDF file.',
  'error.picker_denied':
    'Allow the camera and photos for this app in your phone’s settings.',
  'error.unreadable_file': 'This file could not be shown.',
};
