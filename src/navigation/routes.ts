import type { LicenseType } from '@cordon/contract/credentials/licenses';
import type { Incident } from '@cordon/contract/incidents/calls';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type OfJob = { jobId: string };
type OfMember = { memberId: string };

export type TabName =
  'Chat' | 'Deployments' | 'Directory' | 'Jobs' | 'Offers' | 'Profile' | 'Today';

export type Routes = {
  AuditTrail: OfJob;
  Briefing: OfJob;
  BriefingEditor: OfJob;
  CancelJob: OfJob;
  CompleteJob: OfJob;
  Console: OfJob;
  Conversation: { chatId: string };
  /** `fromId` starts from an earlier credential, to renew it or send it again. */
  CredentialEditor: { fromId?: string; type?: LicenseType } | undefined;
  Credentials: undefined;
  DeleteAccount: undefined;
  EnterCode: { email: string };
  ExtendJob: OfJob;
  FieldMode: OfJob;
  FundJob: OfJob;
  History: OfJob | undefined;
  Incident: { incidentId: string };
  IncidentEditor: { amends?: Pick<Incident, 'id' | 'kind'> } & OfJob;
  Incidents: OfJob;
  Invite: undefined;
  JobDetail: OfJob;
  MemberProfile: OfMember;
  MyWork: undefined;
  Notifications: undefined;
  OfferShifts: { detailId: string; roleName: string };
  Onboarding: undefined;
  OnPost: { at?: string } & OfJob;
  Organization: undefined;
  Payments: undefined;
  Pending: undefined;
  PickMember: { kind: Assignment['kind']; roleId: string } & OfJob;

  /** `editId` changes that job, and `copyId` starts a new one from it. */
  PostJob: { copyId?: string; editId?: string } | undefined;
  ProfileEditor: undefined;
  Receipt: OfJob;
  Roster: { detailId: string };
  SendOffer: OfMember;
  Settings: undefined;
  SignIn: undefined;
  Suspended: undefined;
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
  TeamBuilder: OfJob;
  TrustedContractors: undefined;
  ViewerAccess: OfMember;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // This is how React Navigation asks to be told the routes, for `useNavigation`.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
