import { defineScreen, SHEET_OPTIONS } from '../navigation/routes';
import { ApprovalScreen } from './ApprovalScreen';
import { RunViewerScreen } from './RunViewerScreen';

declare module '../navigation/routes' {
  interface StackParams {
    RunViewer: { runId: string };
    Approval: { runId: string };
  }
}

export const runScreens = [
  defineScreen('RunViewer', RunViewerScreen, { animation: 'slide_from_bottom' }),
  defineScreen('Approval', ApprovalScreen, SHEET_OPTIONS),
];
