import { defineScreen } from '../navigation/routes';
import { SpendingScreen } from './SpendingScreen';

declare module '../navigation/routes' {
  interface StackParams {
    Spending: undefined;
  }
}

export const spendingScreens = [defineScreen('Spending', SpendingScreen)];
