import type { Tool } from '../tools/Tool';
import type { Task } from './Task';

/** What the readers of one check need. */
export interface CheckContext {
  readonly task: Task;
  readonly signal: AbortSignal;
  /**
   * Runs the task's model with `reportTool` and, when `wrapBrowserTool` is given, the browser
   * tools. Its usage is added to the check. Throws `CheckError` unless the run succeeds.
   */
  runAgent(request: {
    instruction: string;
    reportTool: Tool;
    wrapBrowserTool?: (tool: Tool) => Tool;
  }): Promise<void>;
}
