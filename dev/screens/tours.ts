import type { Phone } from './drivePhone';

/** `#Name` presses a tab, other text the button that starts with it, and a function does as it likes. */
export type Step = ((phone: Phone) => Promise<unknown>) | string;

/** Each stop goes on from the one before, and is named for its picture. */
type Tour = Record<string, Step[]>;

const BACK = 'Back$';
const CLOSE = 'Close$';

const scrollTo =
  (words: string): Step =>
  (phone) =>
    phone.scrollTo(phone.text(words).first());

/** Every screen, as each kind of member reaches it in the sample data. */
export const TOURS: Record<string, Tour> = {
  'Dana Okafor': {
    today: [],
    notifications: ['Notifications'],
    'my-work': [BACK, 'My work'],
    'my-applications': ['#Applications'],
    marketplace: [BACK, '#Jobs'],
    'marketplace-filter': ['Any license'],
    'job-detail': [CLOSE, '#Team', 'Investor summit'],
    'job-roles': [scrollTo('Roles')],
    apply: [(phone) => phone.page.getByRole('button', { name: 'Apply' }).first().click()],
    offers: [CLOSE, BACK, '#Offers'],
    'offered-shifts': [scrollTo('Delegation visit')],
    chats: ['#Chat'],
    'team-chat': ['Gala arrival'],
    profile: [BACK, '#Profile'],
    credentials: ['.*Credentials'],
    'credential-photo': ['View photo'],
    'credential-editor': [CLOSE, 'Renew'],
    'profile-editor': [BACK, BACK, 'Edit profile'],
    payments: [BACK, 'Payments'],
    history: [BACK, 'History'],
    settings: [BACK, 'Settings'],
    'delete-account': ['Delete account'],
    'own-job': [BACK, BACK, '#Today', 'Gala arrival'],
    'field-mode': ['Open field mode'],
    briefing: ['Briefing'],
    'incidents-empty': [BACK, 'Incident reports'],
    'incident-editor': ['Write a report'],
    'alert-sent': [BACK, BACK, (phone) => phone.button(/^Duress/).click({ delay: 2500 })],
  },
  'Vera Lindqvist': {
    deployments: [],
    console: ['Gala arrival'],
    'past-console': [BACK, '#Past', 'Film premiere'],
    incidents: ['Incident reports'],
    incident: ['Intrusion'],
    'audit-trail': [BACK, BACK, 'Audit trail'],
    'on-post': ['Who was on post'],
    profile: [BACK, BACK, BACK, '#Profile'],
  },
  'Noor Haddad': {
    'console-alert': ['Duress: Dana'],
    resolve: ['Acknowledge', 'Resolve$'],
    console: ['Resolve the alert', (phone) => phone.gone('Duress')],
    extend: ['Extend'],
    complete: [BACK, 'Complete'],
    'correct-times': ['Correct the times'],
    'briefing-editor': [CLOSE, BACK, 'Briefing', 'Edit the briefing'],
    today: [BACK, BACK, BACK],
    fund: ['Ready to confirm'],
    jobs: [BACK, '#Jobs'],
    manage: ['Investor summit'],
    'team-builder': ['Build the team'],
    'pick-applicant': ['Pick a primary'],
    'pick-from-directory': ['#Directory'],
    'cancel-job': [BACK, BACK, 'Cancel the job'],
    'post-job': [BACK, 'Duplicate'],
    'post-job-schedule': [scrollTo('Time zone')],
    'post-job-role': [scrollTo('Role 2')],
    roster: [BACK, BACK, 'Delegation visit', 'Roster'],
    'offer-shifts': ['Offer Close protection', 'Choose shifts'],
    receipt: [CLOSE, BACK, BACK, BACK, '#Past', 'Film premiere', 'Receipt'],
    rate: ['Rate the team'],
    directory: [BACK, BACK, BACK, '#Directory'],
    'member-profile': ['Anton Volkov'],
    'send-offer': ['Send offer'],
    profile: [BACK, BACK, '#Profile'],
    organization: ['Organization'],
    invite: ['Invite someone'],
    'viewer-access': [BACK, 'Vera', 'Choose their deployments'],
    trusted: [BACK, BACK, 'Trusted contractors'],
    payments: [BACK, 'Payments'],
  },
  'Dmitri Orlov': { pending: [], 'add-credential': ['Add a credential'] },
  'New Comer': {
    onboarding: [],
    contractor: ['I am a contractor'],
    operator: [BACK, 'I am an operator'],
    'sign-in': [BACK, 'Sign out', 'Yes, sign out'],
    'enter-code': [
      (phone) => phone.fill('Email', 'new.comer@cordon.test'),
      'Send code',
      (phone) => phone.see('Check your email'),
    ],
  },
  'Joel Whitaker': { suspended: [] },
};
