export const auth = {
  welcome: {
    headline: 'You set the budget. Professionals bring the price down.',
    example: {
      budget: 'Example: a budget of {{amount}}',
      first: 'First quote',
      second: 'Second quote',
      lowest: 'Lowest quote',
    },
    savings: 'Save up to 40%',
    verified: 'Verified professionals only',
    payment: 'Pay after the work is done',
    signIn: 'Sign in with Google',
    consent:
      'By continuing you accept the <terms>Terms</terms> and the <privacy>Privacy\u00a0notice</privacy>.',
    language: 'Language',
  },
  onboarding: {
    title: 'Welcome to Timio',
    subtitle: 'Two details and you’re in.',
    submit: 'Get started',
    next: {
      title: 'What comes next',
      client: {
        title: 'Need a job done?',
        description: 'Post a request for free and compare the quotes.',
      },
      provider: {
        title: 'Are you a professional?',
        description: 'Start from the Profile tab. You pay no commission.',
      },
    },
    signOut: 'Use another account',
  },
  contact: {
    name: 'Full name',
    nameHint: 'Shown to the people you work with, and on your reviews.',
    phone: 'Phone',
    phoneHint: 'Shared with the other person only after a quote is accepted.',
  },
};
