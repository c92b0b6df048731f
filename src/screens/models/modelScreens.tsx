import { defineScreen, SHEET_OPTIONS } from '../navigation/routes';
import { ModelPickerScreen } from './ModelPickerScreen';

declare module '../navigation/routes' {
  interface StackParams {
    /** Without `chatId` the picker sets the default model. */
    ModelPicker: { chatId?: string; selectedModelId?: string };
  }
}

export const modelScreens = [defineScreen('ModelPicker', ModelPickerScreen, SHEET_OPTIONS)];
