export default {
  title: 'Notifications',
  unread: 'Unread',
  unreadCount: '{{count, compact}} unread',
  markAllRead: 'Mark all as read',
  newEpisode: 'Episode {{number}} is out',
  invite: 'Invited you to join the production',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'New episodes from the series and creators you follow will appear here.',
  signedOutTitle: 'Never miss an episode',
  signedOutMessage:
    'Sign in to hear when the series and creators you follow release something new.',
} as const;
