import {
  Calendar,
  CheckSquare,
  Clipboard,
  CreditCard,
  Home,
  MapPin,
  MessageCircle,
  Radio,
  Sliders,
  Users,
} from 'react-feather';
import {
  ApprovalsCount,
  ApprovalsPage,
} from '../pages/approvals/ApprovalsPage';
import { ChatPage } from '../pages/chat/ChatPage';
import { UnreadChatCount } from '../pages/chat/UnreadChatCount';
import { CustomisePage } from '../pages/customise/CustomisePage';
import { NewsPage } from '../pages/news/NewsPage';
import { PayPage } from '../pages/pay/PayPage';
import { ReportsPage } from '../pages/reports/ReportsPage';
import { ShiftsPage } from '../pages/shifts/ShiftsPage';
import { SitesPage } from '../pages/sites/SitesPage';
import { StaffPage } from '../pages/staff/StaffPage';
import { TodayPage } from '../pages/today/TodayPage';

export const sections = [
  { path: '/', label: 'Today', icon: Home, page: <TodayPage /> },
  { path: '/shifts', label: 'Shifts', icon: Calendar, page: <ShiftsPage /> },
  {
    path: '/approvals',
    label: 'Approvals',
    icon: CheckSquare,
    page: <ApprovalsPage />,
    count: <ApprovalsCount />,
  },
  { path: '/staff', label: 'Staff', icon: Users, page: <StaffPage /> },
  { path: '/sites', label: 'Sites', icon: MapPin, page: <SitesPage /> },
  {
    path: '/chat',
    label: 'Chat',
    icon: MessageCircle,
    page: <ChatPage />,
    count: <UnreadChatCount />,
  },
  { path: '/news', label: 'News', icon: Radio, page: <NewsPage /> },
  {
    path: '/reports',
    label: 'Reports',
    icon: Clipboard,
    page: <ReportsPage />,
  },
  { path: '/pay', label: 'Pay', icon: CreditCard, page: <PayPage /> },
  {
    path: '/customise',
    label: 'Customise',
    icon: Sliders,
    page: <CustomisePage />,
  },
];
