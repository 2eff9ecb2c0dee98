export const outboxLabels = {
  'outbox.waiting': 'Still trying to send {{n}}. Keep the app open.',
  'outbox.refused': '{{n}} could not be sent. See why.',
  'outbox.hint':
    'These are saved on this phone. Keep the app open to send what is queued.',
  'outbox.empty': 'Nothing is waiting',
  'outbox.emptyHint': 'What you do with no signal waits here.',
  'outbox.tryNow': 'Try now',
  'outbox.open': 'Open',
  'outbox.discardTitle': 'Discard this for good?',
  'outbox.discardMessage':
    'Your {agency} does not have it, and it will be gone from this phone.',

  'outbox.reminder': 'Not sent yet: {{n}}',
  'outbox.reminderHint':
    'Open the app when you have signal, so that your {agency} gets everything.',
};
