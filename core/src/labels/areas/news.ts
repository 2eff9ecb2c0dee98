export const newsLabels = {
  'news.unread': 'Unread {news}',
  'news.empty': 'No {news} yet',
  'news.emptyHint': 'Notices from your {agency} will show here.',
};
