import { auditEventCollection } from '../audit/auditEventCollection';
import { chatCollection } from '../chats/chatCollection';
import { messageCollection } from '../chats/messageCollection';
import { toolServerCollection } from '../mcp/toolServerCollection';
import { providerCollection } from '../providers/providerCollection';
import { runCollection } from '../runs/runCollection';
import { runStepCollection } from '../runs/runStepCollection';
import { settingCollection } from '../settings/settingCollection';
import { taskCollections } from '../tasks/taskCollections';
import { fileCollection } from '../files/fileCollection';
import { siteSessionCollection } from '../sites/siteSessionCollection';

/** RxDB's free build allows 13 open collections in one process. */
export const collectionDefinitions = {
  audit_events: auditEventCollection,
  chats: chatCollection,
  files: fileCollection,
  messages: messageCollection,
  providers: providerCollection,
  tool_servers: toolServerCollection,
  run_steps: runStepCollection,
  runs: runCollection,
  settings: settingCollection,
  site_sessions: siteSessionCollection,
  ...taskCollections,
};
