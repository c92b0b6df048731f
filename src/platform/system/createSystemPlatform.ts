import { Platform } from 'react-native';
import { continuedProcessingModule } from '../../../modules/continued-processing/src/ContinuedProcessingModule';
import { intentBridgeModule } from '../../../modules/intent-bridge/src/IntentBridgeModule';
import type { SystemPlatform } from '../../core/system/createSystemServices';
import { createAppIntents } from './createAppIntents';
import { createContinuedProcessing } from './createContinuedProcessing';
import { createForegroundService } from './createForegroundService';
import { createShareInbox } from './createShareInbox';
import { observeIncomingUrls } from './observeIncomingUrls';
import { createSystemWidgets } from './widgets/createSystemWidgets';

export function createSystemPlatform(): SystemPlatform {
  return {
    backgroundExecution: continuedProcessingModule
      ? createContinuedProcessing(continuedProcessingModule)
      : createForegroundService(),
    appIntents: intentBridgeModule && createAppIntents(intentBridgeModule),
    incomingUrl$: observeIncomingUrls(),
    shareInbox: createShareInbox(Platform.OS === 'ios' ? 'ios' : 'android'),
    systemWidgets: createSystemWidgets(),
  };
}
