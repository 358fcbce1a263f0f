import type { AuditEvent } from '@cordon/contract/audit/event';
import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';

import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import IdCard from 'lucide-react-native/icons/id-card';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Repeat from 'lucide-react-native/icons/repeat';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import Wallet from 'lucide-react-native/icons/wallet';

// The first pattern that fits the event's type decides.
const LOOKS: [RegExp, LucideIcon, Tone][] = [
  [/^alert\.acknowledged/, Check, 'link'],
  [/^(alert\.resolved|role\.covered)/, ShieldCheck, 'good'],
  [/^alert/, Siren, 'bad'],
  [/^assignment\.(accepted|confirmed|ready|extension_agreed)/, UserCheck, 'good'],
  [/^assignment\.activated/, Repeat, 'link'],
  [/^assignment\.(declined|expired)/, UserX, 'quiet'],
  [/^assignment\.offered/, Send, 'quiet'],
  [/^assignment\.on_duty/, LogIn, 'good'],
  [/^assignment\.released/, LogOut, 'link'],
  [/^assignment\.unavailable/, UserX, 'warning'],
  [/^(assignment|application)/, User, 'link'],
  [/^briefing/, BookOpen, 'link'],
  [/^credential\.(expir|rejected)/, IdCard, 'warning'],
  [/^credential/, IdCard, 'link'],
  [/^field\.left_post/, MapPinOff, 'warning'],
  [/^field/, Check, 'good'],
  [/^incident/, ClipboardList, 'warning'],
  [/^payment.*(failed|objected|withheld)/, Wallet, 'warning'],
  [/^payment/, Wallet, 'link'],
  [/^role/, TriangleAlert, 'warning'],
];

export function eventLook({ type }: AuditEvent): { icon: LucideIcon; tone: Tone } {
  const [, icon = Briefcase, tone = 'link'] = LOOKS.find(([pattern]) => pattern.test(type)) ?? [];
  return { icon, tone };
}
