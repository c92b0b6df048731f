import { firstValueFrom } from 'rxjs';
import type { ModelService } from '../models/ModelService';
import type { Run } from '../runs/Run';
import type { RunService } from '../runs/RunService';
import type { ToolSource } from '../tools/Tool';
import type { CheckContext } from './CheckContext';
import { CheckError } from './CheckError';
import type { Task } from './Task';
import { addUsage, NO_USAGE, type CheckFailureKind, type ModelUsage } from './TaskCheck';

export interface AgentDependencies {
  models: ModelService;
  runs: RunService;
  browserTools: ToolSource;
}

function getFailureKind({ endReason }: Run): CheckFailureKind {
  if (endReason?.kind === 'model_failure') return 'model_failed';
  if (endReason?.kind !== 'user_required') return 'no_verdict';
  return endReason.prompt === 'sign_in' ? 'sign_in_required' : 'user_required';
}

export function createCheckContext(
  { models, runs, browserTools }: AgentDependencies,
  task: Task,
  signal: AbortSignal,
): CheckContext & { getUsage(): ModelUsage } {
  let usage = NO_USAGE;

  async function stopRuns(): Promise<void> {
    const activeRuns = await firstValueFrom(runs.observeActiveRuns());
    await Promise.all(
      activeRuns.filter(({ taskId }) => taskId === task.id).map(({ id }) => runs.stopRun(id)),
    );
  }
  signal.addEventListener('abort', () => void stopRuns().catch(console.error));

  return {
    task,
    signal,
    getUsage: () => usage,
    async runAgent({ instruction, reportTool, wrapBrowserTool }) {
      const model = await models.findModel(task.modelId);
      if (!model || model.toolSupport === 'unsupported') throw new CheckError('no_model');
      const tools = [
        ...(wrapBrowserTool ? (await browserTools(model)).map(wrapBrowserTool) : []),
        reportTool,
      ];
      if (signal.aborted) throw new CheckError('no_verdict');
      const result = await runs.executeCheck({
        taskId: task.id,
        modelId: model.id,
        instruction,
        tools,
      });
      if (!result) throw new CheckError('no_model');
      usage = addUsage(usage, result.run);
      if (result.run.state !== 'succeeded') throw new CheckError(getFailureKind(result.run));
    },
  };
}
