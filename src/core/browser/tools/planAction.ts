import { z } from 'zod';
import type { DetailRow } from '../../approvals/Approval';
import type { StepDescription } from '../../runs/RunStep';
import type { ToolAction } from '../../tools/Tool';
import type { ScrollInput } from '../actionProtocol';
import { PageError } from '../driver/PageError';
import { planManualControl, planTargetAction } from '../policy/planTargetAction';
import { planUpload } from '../policy/planUpload';
import type { ReferencedControl } from '../snapshot/createReferenceTable';
import type { ActionResult } from './ActionResult';
import { describeStep } from './describeStep';
import { navigateBack } from './navigateBack';
import { observeEffects } from './observeEffects';
import type { RunBrowser } from './RunBrowser';

const WAIT_TIMEOUT_MS = 5000;
const TARGET_ACTIONS = ['click', 'type', 'select', 'enter', 'upload'] as const;

export const actionInputSchema = z
  .object({
    action: z.enum([...TARGET_ACTIONS, 'scroll', 'wait', 'back', 'hand_over']),
    ref: z.number().int().optional(),
    value: z.string().optional(),
    final: z.boolean().optional(),
  })
  .refine(
    ({ action, ref }) => ref !== undefined || !TARGET_ACTIONS.some((each) => each === action),
    {
      error: 'ref is required for click, type, select, enter and upload',
    },
  )
  .refine(
    ({ action, value }) => value !== undefined || !['type', 'select', 'upload'].includes(action),
    {
      error: 'value is required for type, select and upload',
    },
  );

export type ActionInput = z.infer<typeof actionInputSchema>;

type Plan = ToolAction<ActionResult>;

/** Returns the step for one action, or null when its `ref` is unknown. It changes nothing. */
export async function planAction(
  runBrowser: RunBrowser,
  input: ActionInput,
  approvalDetails?: DetailRow[],
): Promise<Plan | null> {
  const { action, ref, value = '' } = input;
  const control = ref === undefined ? undefined : runBrowser.snapshots.references.findControl(ref);
  const planAllowed = (step: StepDescription, perform: () => Promise<unknown>): Plan => ({
    step,
    authorizations: [],
    execute: () => observeEffects(runBrowser, async () => void (await perform())),
  });

  switch (action) {
    case 'hand_over':
      return planManualControl(runBrowser, control);
    case 'upload':
      return control ? planUpload(runBrowser, control, value) : null;
    case 'back':
      return planAllowed(describeStep('open', 'Went back', 'Going back'), () =>
        navigateBack(runBrowser),
      );
    case 'wait':
      return planAllowed(describeStep('wait', 'Waited for the page', 'Waiting for the page'), () =>
        waitForChange(runBrowser),
      );
    case 'scroll': {
      const direction = value === 'up' ? 'up' : 'down';
      const step = describeStep('scroll', `Scrolled ${direction}`, `Scrolling ${direction}`);
      if (ref !== undefined && !control) return null;
      return {
        step,
        authorizations: [],
        execute: () =>
          runBrowser.withAllowance({ level: 'harmless' }, () =>
            scrollPage(runBrowser, direction, control),
          ),
      };
    }
    default:
      if (!control) return null;
      return planTargetAction(runBrowser, {
        kind: action,
        control,
        value,
        isMarkedFinal: input.final ?? false,
        details: approvalDetails,
      });
  }
}

function scrollPage(
  runBrowser: RunBrowser,
  direction: ScrollInput['direction'],
  control?: ReferencedControl,
): Promise<ActionResult> {
  const driver = runBrowser.getDriver();
  return observeEffects(runBrowser, async () => {
    const input = { elementId: control?.elementId, direction };
    const outcome = await driver.sendCommand('scrollPage', input, {
      documentId: control?.documentId,
    });
    if (outcome.kind === 'refused') return outcome;
    await driver.waitForPageIdle(control?.documentId);
    return undefined;
  });
}

async function waitForChange(runBrowser: RunBrowser): Promise<void> {
  const driver = runBrowser.getDriver();
  try {
    await driver.sendCommand('waitForChange', { timeoutMs: WAIT_TIMEOUT_MS });
  } catch (error) {
    // A navigation is a change too.
    if (!(error instanceof PageError && error.kind === 'unloaded')) throw error;
  }
  await driver.waitForPageIdle();
}
