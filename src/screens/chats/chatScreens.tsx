import { defineScreen } from '../navigation/routes';
import { ChatScreen } from './ChatScreen';

declare module '../navigation/routes' {
  interface StackParams {
    Chat: { chatId: string };
  }
}

export const chatScreens = [defineScreen('Chat', ChatScreen)];
