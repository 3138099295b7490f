export const auth = {
  email: 'Email',
  emailRefused: 'We can’t send to this address. Check the spelling.',
  welcome: {
    headline: 'Say it today.',
    headlineEmphasis: 'They’ll hear it then.',
    pitch:
      'Words, photos, voice and video, delivered on the day you choose, up to 25 years from now.',
    requestCode: 'Email me a code',
    usePassword: 'Use a password',
    revoked: 'Please sign in again. Your drafts are still on this phone.',
    terms: 'Terms',
    privacy: 'Privacy',
  },
  code: {
    title: 'Check your email',
    sentTo: 'Enter the six-digit code we sent to',
    checking: 'Checking your code…',
    help: 'It works for 10 minutes. Can’t see it? Look in your spam folder.',
    resend: 'Send a new code',
    resendIn: 'You can ask for a new code in {{time}}',
    resent: 'A new code is on its way.',
    changeEmail: 'Use a different email',
  },
  password: {
    title: 'Welcome back',
    message:
      'Use the password you set in Settings. New here, or forgot it? An emailed code works too.',
    label: 'Password',
    required: 'Enter your password.',
    submit: 'Sign in',
    useCode: 'Email me a code instead',
  },
  displayName: {
    title: 'Who are your memories from?',
    message: 'Use the name your loved ones know you by, so they trust the email when it arrives.',
    label: 'Your name',
    previewLabel: 'How it will look',
    previewSubject: 'A memory from {{name}}',
    previewName: 'you',
    previewCaption: 'You can change your name later in Settings.',
    signOut: 'Sign out',
  },
} as const;
