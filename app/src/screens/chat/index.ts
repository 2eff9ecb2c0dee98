import { createStackScreen } from '@react-navigation/stack';
import { ThreadScreen } from './ThreadScreen';

export const chatScreens = {
  // Another conversation opens over this one, and so leaves its draft alone.
  Thread: createStackScreen({
    screen: ThreadScreen,
    getId: ({ params }) => params.conversationId,
  }),
};
