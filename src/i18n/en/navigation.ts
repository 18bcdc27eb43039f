export const navigation = {
  unreadMessages_one: 'Messages, {{count}} unread',
  unreadMessages_other: 'Messages, {{count}} unread',
  crash: {
    title: 'Something went wrong',
    message: 'Timio could not show this screen. Your requests and quotes are safe.',
  },
};
