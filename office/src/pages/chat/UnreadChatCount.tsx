export function UnreadChatCount() {
  return null;
}
