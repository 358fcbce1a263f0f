import type { Subject } from '@cordon/contract/notifications/notification';

import { useNavigation } from '@react-navigation/native';

import { useMember } from '../useMember';

export function useOpenSubject(): (subject: Subject) => void {
  const { navigate } = useNavigation();
  const { role, status } = useMember();

  return ({ id = '', type }) => {
    const job = { jobId: id };
    const toTab = (screen: 'Offers' | 'Profile'): void =>
      navigate('Tabs', { screen }, { pop: true });
    const targets: Record<Subject['type'], () => void> = {
      account: () =>
        status === 'active' ? toTab('Profile') : navigate('Pending', undefined, { pop: true }),
      briefing: () => navigate('Briefing', job),
      chat: () => navigate('Conversation', { chatId: id }),
      credentials: () => navigate('Credentials'),
      deployment: () =>
        navigate(role === 'contractor' ? 'FieldMode' : 'Console', job, { pop: true }),
      incident: () => navigate('Incident', { incidentId: id }),
      job: () => navigate('JobDetail', job),
      offers: () => toTab('Offers'),
      organization: () => navigate('Organization'),
      payments: () => (role === 'operator' ? navigate('Receipt', job) : navigate('Payments')),
      team: () => navigate('TeamBuilder', job),
    };
    targets[type]();
  };
}
