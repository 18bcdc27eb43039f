export const payment = {
  title: 'Payment',
  payee: 'To',
  payer: 'From',
  agreedPrice: 'Agreed price',
  commission: 'Commission',
  total: 'Total',
  method: 'Payment method',
  card: 'Card',
  guarantee: 'You pay exactly the agreed price, VAT included. All of it goes to the professional.',
  pay: 'Pay {{amount}}',
  leaveReview: 'Leave a review',
  viewReceipt: 'View receipt',
  confirm: {
    title: 'Pay {{amount}}?',
    message:
      'Your card is charged once and the professional is paid. After that you can’t open a dispute.',
    action: 'Confirm payment',
  },
  state: {
    paid: {
      title: 'Payment complete',
      message: 'The job is paid in full, at the agreed price.',
    },
    declined: {
      title: 'Payment declined',
      message: 'Nothing was charged. You can try again.',
    },
    unconfirmed: {
      title: 'Payment not confirmed yet',
      message:
        'The charge may have gone through. It’s safe to retry: we check first, so you never pay twice.',
    },
    unavailable: {
      title: 'Payments aren’t available yet',
      message: 'You can’t pay in the app right now. The job stays here, at the price you agreed.',
    },
    notDue: {
      title: 'Nothing to pay now',
      message: 'Payment comes once the work is done and the client has confirmed it.',
    },
    disputed: {
      title: 'Payment is on hold',
      message: 'There is an open dispute about this job. What happens next depends on its outcome.',
    },
    cancelled: {
      title: 'This job was cancelled',
      message: 'There is nothing to pay. Any charge already made goes back to the card.',
    },
  },
  receipt: {
    title: 'Receipt',
    date: 'Date',
    reference: 'Transaction reference',
    saved: '{{amount}} less than your budget',
    kept: 'You keep all {{amount}}. No commission.',
    refunded: 'The full amount was returned to the card.',
    footnote: 'This confirms the payment. The professional issues the tax receipt or invoice.',
    openNeed: 'View the job',
  },
  savings: {
    title: 'Total saved',
    caption_one: 'against your budget, on {{count}} paid job',
    caption_other: 'against your budgets, on {{count}} paid jobs',
    empty: 'After your first paid job, you’ll see here how much you saved.',
  },
  earnings: {
    title: 'Earnings',
    paidThisMonth: 'Paid this month',
    awaitingPayment: 'awaiting payment',
    winRate: 'quotes won',
    percent: '{{percent}}%',
    summaryLabel: 'Earnings: {{amount}} paid this month',
    noCommission: 'No commission',
    lastMonths: 'Last 12 months',
    monthLabel: '{{month}}: {{amount}}',
    paidNeeds: 'Paid jobs',
    paidNeedLabel: 'Receipt: {{title}}, {{amount}}, {{date}}',
    empty: {
      title: 'No paid jobs yet',
      message: 'Each payment appears here with its receipt. You keep the whole amount.',
      action: 'Find jobs',
    },
  },
  boost: {
    title: 'Boost your quote',
    headline: 'Get seen first',
    preview: 'How the client sees it',
    benefits: {
      pinned: {
        title: 'Pinned at the top',
        description: 'Above every quote without a boost. Boosted quotes are ordered by price.',
      },
      lasting: {
        title: 'Until the job closes',
        description: 'One payment for this quote. It stays boosted if you edit it.',
      },
      labelled: {
        title: 'Clearly labelled',
        description: 'The client sees that it’s paid for, and still chooses freely.',
      },
    },
    storeNote: 'A one-off charge through your app store.',
    creditNote: 'You have a boost that you’ve already paid for, so this one costs nothing.',
    buy: 'Boost for {{amount}}',
    useCredit: 'Use my paid boost',
    resumed: 'Your boost purchase went through.',
    state: {
      boosted: {
        title: 'Your quote is boosted',
        message: 'The client now sees it at the top of the list.',
      },
      credited: {
        title: 'Your boost is saved',
        message: 'This quote could no longer be boosted, so your next boost costs nothing.',
      },
      failed: {
        title: 'The purchase didn’t go through',
        message: 'Your quote is still active, without a boost. You can try again.',
      },
      unconfirmed: {
        title: 'Purchase not confirmed yet',
        message: 'Retry now, or we’ll finish it the next time you open Timio. You won’t pay twice.',
      },
      unavailable: {
        title: 'Boosts aren’t available',
        message: 'Your quote stays active, and the client sees it in order of price.',
      },
      inactive: {
        title: 'This quote can’t be boosted',
        message: 'Only an active quote on an open job can be boosted.',
      },
    },
  },
};
