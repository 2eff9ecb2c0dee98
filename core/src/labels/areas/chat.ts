export const chatLabels = {
  'chat.unread': 'Unread messages',
  'chat.empty': 'No conversations',
  'chat.emptyHint': 'Messages from your {agency} will show here.',
  'chat.noMessages': 'No messages yet',
  'chat.noMessagesHint': 'Write below to reach your {agency}.',
  'chat.message': 'Message',
  'chat.send': 'Send',
  'chat.fromYou': 'You: {{text}}',
  'chat.sent': 'Sent',
  'chat.read': 'Read',
  'chat.today': 'Today',
  'chat.yesterday': 'Yesterday',
  'chat.showEarlier': 'Show earlier messages',

  'invalid.emptyMessage': 'Write a message, or add a photo.',
};
