export const passkeyLabels = {
  'passkey.title': 'Passkeys',
  'passkey.summary': 'Sign in without a code',
  'passkey.explanation':
    'Sign in with your face, fingerprint or screen lock. A code by e-mail always works too.',
  'passkey.none': 'No passkeys yet',
  'passkey.offer': 'Skip the code next time',
  'passkey.notNow': 'Not now',
  'passkey.add': 'Add a passkey',
  'passkey.added': 'Passkey added',
  'passkey.addedOn': 'Added {{date}}',
  'passkey.lastUsedOn': 'Last used {{date}}',
  'passkey.neverUsed': 'Not used yet',
  'passkey.use': 'Use a passkey',
  'passkey.unsupported': 'This phone can’t use passkeys.',
  'passkey.remove': 'Remove the passkey added {{date}}',
  'passkey.removeTitle': 'Remove this passkey?',
  'passkey.removeMessage':
    'It will no longer sign you in. You can still use a code.',

  'error.passkey_not_made':
    'This phone could not add a passkey. It may have one already, or need a screen lock.',
  'error.passkey_not_found':
    'This phone has no passkey that it can use. Ask for a code instead.',
  'error.passkey_refused': 'That passkey could not be added. Try again.',
  'error.wrong_passkey':
    'That passkey was not accepted. Ask for a code instead.',
  'error.other_account':
    'That passkey is for another account. Ask for a code instead.',
};
