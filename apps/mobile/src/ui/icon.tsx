// One import per icon: Metro would bundle the whole set through the package's index.
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Bell from 'lucide-react-native/icons/bell';
import BusFront from 'lucide-react-native/icons/bus-front';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Ticket from 'lucide-react-native/icons/ticket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { usePalette, type Tone } from './theme';

const ICONS = {
  away: CalendarOff,
  back: ArrowLeft,
  bell: Bell,
  calendar: Calendar,
  card: CreditCard,
  check: Check,
  clock: Clock,
  close: X,
  download: Download,
  home: House,
  locate: LocateFixed,
  mail: Mail,
  map: MapIcon,
  navigate: Navigation,
  next: ChevronRight,
  offline: CloudOff,
  phone: Phone,
  pin: MapPin,
  profile: User,
  receipt: ReceiptText,
  repeat: Repeat,
  route: Route,
  scan: ScanLine,
  search: Search,
  signOut: LogOut,
  swap: ArrowUpDown,
  ticket: Ticket,
  undo: Undo2,
  unknown: CircleQuestionMark,
  van: BusFront,
  wallet: Wallet,
  warning: TriangleAlert,
};
export type IconName = keyof typeof ICONS;

type Props = { name: IconName; tone?: Tone; color?: string; size?: number };

export function Icon({ name, tone = 'text', color, size = 20 }: Props) {
  const palette = usePalette();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? palette[tone]} />
    </View>
  );
}
