import { defineScreen, SHEET_OPTIONS } from '../navigation/routes';
import { FileRenameScreen } from './FileRenameScreen';
import { FileScreen } from './FileScreen';

declare module '../navigation/routes' {
  interface StackParams {
    File: { fileId: string };
    FileRename: { fileId: string; name: string };
  }
}

export const fileScreens = [
  defineScreen('File', FileScreen),
  defineScreen('FileRename', FileRenameScreen, SHEET_OPTIONS),
];
