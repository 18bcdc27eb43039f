export const account = {
  role: { label: 'Use Timio as', client: 'Client', provider: 'Professional' },
  profile: {
    title: 'Profile',
    becomeProvider: {
      title: 'Are you a professional?',
      message: 'Quote on jobs near you and keep the whole price. No commission.',
      action: 'Become a professional',
    },
    work: 'My work',
    services: 'Services and area',
    verification: 'Verification',
    verificationHint: {
      none: 'Required before your first quote',
      pending: 'In review: we’re checking your documents',
      verified: 'Verified: clients see your badge',
      rejected: 'Rejected: see why, and submit again',
    },
    publicProfile: 'Public profile and reviews',
    account: 'Account',
    about: 'About Timio',
    suspended: {
      title: 'Your account is suspended',
      message: 'You can only finish awarded jobs, open a dispute or delete your account.',
      reason: 'Reason: {{reason}}',
    },
    deletionPending: {
      title: 'Your account is being deleted',
      message: 'It will be erased as soon as your last awarded job is finished.',
      action: 'See what’s left',
    },
  },
  settings: {
    title: 'Settings',
    summary: 'Language, notifications, your data',
    language: 'Language',
    appearance: 'Appearance',
    appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
    notifications: 'Notifications',
    switchTo: { client: 'Switch to client', provider: 'Switch to professional' },
    privacy: 'Privacy and data',
    blockedUsers: 'Blocked users',
    exportData: 'Export my data',
    exportHint: 'A copy as a JSON file',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutConfirm: 'Yes, sign out',
    signOutMessage:
      'Drafts and unsent messages on this phone will be removed. Everything else stays in your account.',
  },
  edit: {
    title: 'Name and phone',
    saved: 'Your details are saved',
    nameLocked: 'It must match the ID you sent, so it cannot be changed here.',
  },
  deletion: {
    title: 'Delete account',
    intro: 'Deleting your account is permanent. This is what happens:',
    effects: {
      now: {
        title: 'Straight away',
        text: 'Your open requests are cancelled, your quotes withdrawn, your profile hidden and your reviews made anonymous.',
      },
      erased: {
        title: 'What is erased',
        text: 'Your name, phone, addresses, photos, documents and everything you wrote. With an awarded job unfinished, this happens when it ends, within 30 days.',
      },
      kept: {
        title: 'What stays',
        text: 'Payment amounts and star ratings, with nothing that identifies you.',
      },
    },
    submit: 'Request deletion',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'You can’t undo this or get your data back.',
    confirmDelayed:
      'You can’t undo this. Your data is erased once your awarded jobs are finished, and until then you can only finish them.',
    keepCopy: 'Before you go',
    unfinished: 'Left to finish first',
    confirm: 'Delete permanently',
    erased: 'Your account has been deleted',
    blocked: {
      title: 'A dispute is still open',
      message:
        'You can’t delete your account until the dispute about “{{title}}” is resolved or withdrawn.',
      action: 'View dispute',
    },
    pending: {
      title: 'Deletion requested',
      message:
        'Your data will be erased when the jobs below are finished. Any still unfinished on {{date}} will be decided by support.',
      messageFinished: 'Your jobs are finished. Your data will be erased shortly.',
    },
  },
};
