import BusFront from 'lucide-react-native/icons/bus-front';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapIcon from 'lucide-react-native/icons/map';

/** Each tab is a stack that starts at the screen of this name, and can hold any other screen. */
export const tabs = [
  { screen: 'Home', stack: 'HomeTab', icon: House },
  { screen: 'Schedule', stack: 'ScheduleTab', icon: CalendarClock },
  { screen: 'Map', stack: 'MapTab', icon: MapIcon },
  { screen: 'Shuttles', stack: 'ShuttlesTab', icon: BusFront },
  { screen: 'More', stack: 'MoreTab', icon: LayoutGrid },
] as const;

export type Tab = (typeof tabs)[number];

export const tabStartingAt = (screen: string): Tab | undefined => tabs.find((tab) => tab.screen === screen);
