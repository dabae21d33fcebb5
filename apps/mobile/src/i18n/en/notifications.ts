export const notifications = {
  title: 'Notifications',
  settings: 'Notification settings',
  unread: 'New',
  dismiss: 'Dismiss notification',
  emptyTitle: 'Nothing new',
  emptyBody: 'Enquiries, lost pet alerts and order updates will appear here.',
}
