import { AvailabilityScreen } from './AvailabilityScreen';
import { CalendarFeedScreen } from './CalendarFeedScreen';

export const scheduleScreens = {
  Availability: {
    screen: AvailabilityScreen,
    options: { presentation: 'transparentModal' } as const,
  },
  CalendarFeed: CalendarFeedScreen,
};
