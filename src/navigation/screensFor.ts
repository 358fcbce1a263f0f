import type { MemberRole } from '@cordon/contract/accounts/member';
import type { ComponentType } from 'react';
import type { Account } from '@/store/account';
import type { Routes, ScreenProps } from './routes';

import { AuditTrailScreen } from '@/screens/AuditTrail';
import { BriefingScreen } from '@/screens/Briefing';
import { BriefingEditorScreen } from '@/screens/BriefingEditor';
import { CancelJobScreen } from '@/screens/CancelJob';
import { CompleteJobScreen } from '@/screens/CompleteJob';
import { ConsoleScreen } from '@/screens/Console';
import { ConversationScreen } from '@/screens/Conversation';
import { CredentialEditorScreen } from '@/screens/CredentialEditor';
import { CredentialsScreen } from '@/screens/Credentials';
import { DeleteAccountScreen } from '@/screens/DeleteAccount';
import { EnterCodeScreen } from '@/screens/EnterCode';
import { ExtendJobScreen } from '@/screens/ExtendJob';
import { FieldModeScreen } from '@/screens/FieldMode';
import { FundJobScreen } from '@/screens/FundJob';
import { HistoryScreen } from '@/screens/History';
import { IncidentScreen } from '@/screens/Incident';
import { IncidentEditorScreen } from '@/screens/IncidentEditor';
import { IncidentsScreen } from '@/screens/Incidents';
import { InviteScreen } from '@/screens/Invite';
import { JobDetailScreen } from '@/screens/JobDetail';
import { MemberProfileScreen } from '@/screens/MemberProfile';
import { MyWorkScreen } from '@/screens/MyWork';
import { NotificationsScreen } from '@/screens/Notifications';
import { OfferShiftsScreen } from '@/screens/OfferShifts';
import { OnboardingScreen } from '@/screens/Onboarding';
import { OnPostScreen } from '@/screens/OnPost';
import { OrganizationScreen } from '@/screens/Organization';
import { PaymentsScreen } from '@/screens/Payments';
import { PendingScreen } from '@/screens/Pending';
import { PickMemberScreen } from '@/screens/PickMember';
import { PostJobScreen } from '@/screens/PostJob';
import { ProfileEditorScreen } from '@/screens/ProfileEditor';
import { ReceiptScreen } from '@/screens/Receipt';
import { RosterScreen } from '@/screens/Roster';
import { SendOfferScreen } from '@/screens/SendOffer';
import { SettingsScreen } from '@/screens/Settings';
import { SignInScreen } from '@/screens/SignIn';
import { SuspendedScreen } from '@/screens/Suspended';
import { TeamBuilderScreen } from '@/screens/TeamBuilder';
import { TrustedContractorsScreen } from '@/screens/TrustedContractors';
import { ViewerAccessScreen } from '@/screens/ViewerAccess';

import { Tabs } from './Tabs';

type Screens = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };

const ownAccount: Screens = {
  Credentials: CredentialsScreen,
  CredentialEditor: CredentialEditorScreen,
  ProfileEditor: ProfileEditorScreen,
  Notifications: NotificationsScreen,
  Settings: SettingsScreen,
  DeleteAccount: DeleteAccountScreen,
};

const deployment: Screens = {
  JobDetail: JobDetailScreen,
  Incidents: IncidentsScreen,
  Incident: IncidentScreen,
};

const working: Screens = {
  MemberProfile: MemberProfileScreen,
  Conversation: ConversationScreen,
  Payments: PaymentsScreen,
  History: HistoryScreen,
  Briefing: BriefingScreen,
  IncidentEditor: IncidentEditorScreen,
};

const overseeing: Screens = {
  Console: ConsoleScreen,
  AuditTrail: AuditTrailScreen,
  OnPost: OnPostScreen,
};

const byRole: Record<MemberRole, Screens> = {
  contractor: { ...working, MyWork: MyWorkScreen, FieldMode: FieldModeScreen },
  operator: {
    ...working,
    ...overseeing,
    PostJob: PostJobScreen,
    TeamBuilder: TeamBuilderScreen,
    PickMember: PickMemberScreen,
    SendOffer: SendOfferScreen,
    TrustedContractors: TrustedContractorsScreen,

    Roster: RosterScreen,
    OfferShifts: OfferShiftsScreen,
    BriefingEditor: BriefingEditorScreen,
    FundJob: FundJobScreen,
    ExtendJob: ExtendJobScreen,
    CompleteJob: CompleteJobScreen,
    CancelJob: CancelJobScreen,
    Receipt: ReceiptScreen,
    Organization: OrganizationScreen,
    Invite: InviteScreen,
    ViewerAccess: ViewerAccessScreen,
  },
  viewer: overseeing,
};

/** The screens that exist for this account. The first is where it starts. */
export function screensFor(account: Account | null): Screens {
  if (!account) {
    return { SignIn: SignInScreen, EnterCode: EnterCodeScreen };
  }
  switch (account.member?.status) {
    case 'active':
      return { Tabs, ...ownAccount, ...deployment, ...byRole[account.member.role] };
    case 'pending_review':
      return { Pending: PendingScreen, ...ownAccount };
    case 'suspended':
      return { Suspended: SuspendedScreen };
    default:
      return { Onboarding: OnboardingScreen, DeleteAccount: DeleteAccountScreen };
  }
}
