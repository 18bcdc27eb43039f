export const chat = {
  title: 'Chat',
  client: 'Client',
  history: 'Message history',
  offline: 'Offline. Messages will send when you reconnect.',
  unread_one: '{{count}} unread message',
  unread_other: '{{count}} unread messages',
  empty: {
    title: 'No messages yet',
    client: {
      message: 'Each quote you receive opens a chat with that professional.',
      action: 'Post a request',
    },
    provider: {
      message: 'Each quote you send opens a chat with that client.',
      action: 'Browse jobs',
    },
  },
  preview: {
    quote: 'Quote of {{amount}}',
    own: 'You: {{body}}',
    queued: 'Queued: {{body}}',
    failed: 'Not sent: {{body}}',
  },
  start: {
    title: 'Start the conversation',
    client: 'Ask what the price includes and when the work can start.',
    provider: 'Ask what you need to know about the job, or explain your price.',
  },
  quote: {
    active: 'Quote · from {{date}}',
    accepted: 'Agreed price',
    closed: 'Quote',
    lowest: 'Lowest price',
  },
  visit: { proposed: 'Visit proposed: {{time}}', confirmed: 'Visit: {{time}}' },
  composer: {
    label: 'Message',
    placeholder: 'Write a message',
    tooLong: 'A message can have up to {{max}} characters.',
  },
  mark: { queued: 'Queued', failed: 'Not sent · Tap for options' },
  messageLabel: {
    received: '{{text}}. Received at {{time}}',
    queued: 'You: {{text}}. Queued',
    failed: 'You: {{text}}. Not sent',
    sent: 'You: {{text}}. Sent at {{time}}',
    read: 'You: {{text}}. Sent at {{time}} and read',
  },
  message: {
    title: 'Message',
    report: 'Report this message',
    hidden: 'Support removed this message.',
    erased: 'This message was deleted.',
  },
  failed: { title: 'Your message wasn’t sent', remove: 'Remove message' },
  menu: {
    openNeed: { client: 'View request', provider: 'View job' },
    openProfile: 'View profile',
  },
};
