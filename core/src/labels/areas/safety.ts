export const safetyLabels = {
  'welfare.question': 'Are you OK?',
  'welfare.at': '{WelfareCheck} at {{site}}.',
  'welfare.alertIn': 'Answer, or your {agency} is alerted in',
  'welfare.overdue':
    'This is overdue. Answer now, so your {agency} knows how you are.',
  'welfare.ok': "I'm OK",
  'welfare.ring': '{WelfareCheck}: tap to answer.',
  'welfare.ringAgain': 'Answer now, or your {agency} will be alerted.',
  'welfare.next': 'Next {welfareCheck} at {{time}}',
  'welfare.stopped': '{WelfareChecks} have stopped. {CheckOut} when you leave.',
  'welfare.notWatched':
    'Nobody is watching yet: your {agency} doesn’t know that you are here.',
  'welfare.okUnsent':
    'Your answer is not sent yet. Find signal and keep the app open, or your {agency} will be alerted.',
  'welfare.checkOutUnsent':
    'Your {agency} doesn’t know that you have left. Find signal and keep the app open, or they may be alerted.',

  'help.action': 'Need help',
  'help.confirmTitle': 'Alert your {agency}?',
  'help.confirmMessage':
    'They will be told that you need help, and where you are.',
  'help.confirm': 'Send the alert',
  'help.unsent': 'Not sent yet',
  'help.unsentHint':
    'Your {agency} has not been reached. Keep the app open: it is still trying. Call if you can.',
  'help.unsentBanner': 'Your call for help is not sent yet. Keep the app open.',
  'help.received': 'Your {agency} has your alert',
  'help.receivedHint': 'Nobody has acknowledged it yet. Call if you can.',
  'help.receivedBanner': 'Your call for help is waiting to be acknowledged.',
  'help.acknowledged': 'Acknowledged by your {agency}',
  'help.acknowledgedHint':
    'Somebody has seen your alert. Call if you still need help.',
  'help.acknowledgedBanner': 'Your call for help was acknowledged.',
  'help.unsentSignOut':
    'Your call for help has not been sent. If you sign out, your {agency} won’t get it.',
  'help.position': 'Your position',
  'help.call': 'Call the emergency number',
  'help.callServices': 'Call the emergency services',

  'permission.notifications':
    '{WelfareChecks} need {notifications}. Turn them on.',
  'permission.exactAlarms':
    '{WelfareChecks} may ring late. Allow alarms and reminders.',
  'permission.fullScreen':
    '{WelfareChecks} are easy to miss. Allow full-screen alerts.',
};
