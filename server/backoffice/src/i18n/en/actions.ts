export const actions = {
  approve_verification: {
    label: 'Approve',
    question: 'Approve this verification?',
    consequence: 'The professional is notified and can send quotes at once.',
    done: 'Verification approved',
  },
  reject_verification: {
    label: 'Reject',
    question: 'Reject this verification?',
    consequence: 'The professional sees your reason and can send new documents. Say what to fix.',
    done: 'Verification rejected',
  },
  revoke_verification: {
    label: 'Revoke',
    question: 'Revoke this verification?',
    consequence:
      'The professional’s active quotes are withdrawn, and they can’t quote until verified again.',
    done: 'Verification revoked',
  },
  review_dispute: {
    label: 'Take into review',
    done: 'Taken into review',
  },
  resolve_for_client: {
    label: 'Resolve for the client',
    question: 'Resolve for the client?',
    consequence: 'The job is cancelled and any charge is refunded. This can’t be undone.',
    done: 'Resolved for the client',
  },
  resolve_for_provider: {
    label: 'Resolve for the professional',
    question: 'Resolve for the professional?',
    consequence:
      'The client is charged the agreed price, unless it’s already paid. This can’t be undone.',
    done: 'Resolved for the professional',
  },
  dismiss_report: {
    label: 'Dismiss',
    question: 'Dismiss this report?',
    consequence: 'The content stays visible, and its author isn’t told.',
    done: 'Report dismissed',
  },
  hide_content: {
    label: 'Hide content',
    question: 'Hide this content?',
    consequence:
      'Other users no longer see it, and an open request is cancelled. The author sees your reason. This can’t be undone.',
    done: 'Content hidden',
  },
  suspend_author: {
    label: 'Suspend author',
    question: 'Suspend the author?',
    consequence:
      'The content is hidden, and the author’s open requests and active quotes close. They see your reason, and can only finish awarded jobs. Lifting the suspension later restores only the account.',
    done: 'Author suspended',
  },
  lift_suspension: {
    label: 'Lift suspension',
    question: 'Lift the suspension?',
    consequence:
      'The author sees your reason and can use Timio again. The content stays hidden, and closed requests and quotes stay closed.',
    done: 'Suspension lifted',
  },
  view_document: {
    done: 'Document viewed',
  },
  grant_role: {
    done: 'Agent role granted',
  },
  revoke_role: {
    done: 'Agent role revoked',
  },
};
