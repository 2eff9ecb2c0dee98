export const fileLabels = {
  'file.add': 'Add a photo or PDF',
  'file.addPhoto': 'Add a photo',
  'file.takePhoto': 'Take a photo',
  'file.choosePhoto': 'Choose a photo',
  'file.choosePdf': 'Choose a PDF',
  'file.remove': 'Remove {{name}}',
  'file.open': 'Open {{name}}',
  'file.numbered': 'Attachment {{n}}',
  'file.photo': 'Photo',
  'file.pdf': 'PDF',

  'error.too_large': 'This file is too large. The limit is 15 MB.',
  'error.wrong_file_type': 'Use a JPEG, PNG, HEIC or PDF file.',
  'error.picker_denied':
    'Allow the camera and photos for this app in your phone’s settings.',
  'error.file_missing':
    'An attachment is no longer on this phone. Remove it and add it again.',
  'error.unreadable_file': 'This file could not be shown.',
};
