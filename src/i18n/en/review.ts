export const review = {
  title: 'Review',
  editTitle: 'Edit your review',
  question: { client: 'How was the work?', provider: 'How was it working with this client?' },
  starsLabel: 'Rating',
  star_one: '{{count}} star',
  star_other: '{{count}} stars',
  starsPrompt: 'Tap a star',
  starsRequired: 'Choose from 1 to 5 stars.',
  verdict: {
    poor: 'Poor',
    fair: 'Fair',
    good: 'Good',
    veryGood: 'Very good',
    excellent: 'Excellent',
  },
  textLabel: 'Your comment (optional)',
  placeholder: {
    client: 'Were they on time? Was the work what you agreed?',
    provider: 'Was the job as described? Was it easy to arrange?',
  },
  visibility: {
    client:
      'It appears on their profile at once, with your first name and initial. You can edit it for 14 days.',
    provider:
      'The client sees it at once, and it counts towards their rating. You can edit it for 14 days.',
  },
  editNote: 'You can edit your review for 14 days after you first published it.',
  publish: 'Publish review',
  update: 'Save changes',
  published: 'Your review is published',
  updated: 'Your review is updated',
  notAllowed: {
    title: 'You can’t review this job now',
    message: 'Reviews open once a job is paid, for accounts in good standing.',
  },
  locked: {
    title: 'This review is final',
    message: 'A review can be edited for 14 days after it’s published.',
  },
  report: 'Report this review',
  profile: {
    title: 'Profile',
    serviceArea: '{{regionName}} · {{distance}}',
    histogramRow: '{{stars}}: {{reviews}}',
    paidNeed: 'Paid job · {{category}}',
    quote: 'Quote',
    accept: 'Accept quote',
    noReviews: {
      title: 'No reviews yet',
      message: 'Only clients who have paid for a job can leave one.',
    },
  },
};
