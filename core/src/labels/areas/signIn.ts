export const signInLabels = {
  appName: 'Rotalight',
  'signIn.tagline': 'Your {shifts}, {pay} and safety',
  'signIn.email': 'E-mail address',
  'signIn.emailHint': 'The one your {agency} invited',
  'signIn.sendCode': 'E-mail me a code',
  'signIn.codeSentTo': 'Enter the six-digit code for {{email}}.',
  'signIn.code': 'Code',
  'signIn.submit': 'Sign in',
  'signIn.noCode': 'No code? Ask your {agency} to invite you',
  'signIn.resend': 'Send a new code',
  'signIn.resendIn': 'You can ask again in {{n}} s',
  'signIn.resent': 'A new code is on its way. Only the newest one works.',
  'signIn.otherAddress': 'Use another address',
  'signIn.chooseAgency': 'Which {agency}?',

  'signInAgain.title': 'Confirm that it’s you',
  'signInAgain.hint':
    'To protect your {pay}, this needs a fresh sign-in. You will carry on from where you were.',

  'signOut.action': 'Sign out',
  'signOut.title': 'Sign out now?',
  'signOut.unsent':
    'Not sent yet: {{n}}. Your {agency} won’t get this until you sign in again on this phone.',
  'signOut.loneShift':
    'You are still checked in and working alone. Your {welfareChecks} will stop ringing, and your {agency} will be alerted when you miss one.',

  'invalid.code': 'Enter the six digits.',
  'error.wrong_code':
    'That code is wrong or has expired. No code? Ask your {agency} to invite you',
  'error.too_many_codes':
    'You have asked for 5 codes. Use the newest, or wait 15 minutes.',
  'error.suspended': 'Ask your {agency} to invite you',
  'error.unauthorized':
    'Your sign-in has expired. Sign in again, and anything unsent will follow.',
};
