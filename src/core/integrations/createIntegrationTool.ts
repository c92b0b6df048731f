import { z } from 'zod';
import type { Authorization } from '../approvals/Authorization';
import type { AvailableModel } from '../models/ModelService';
import type { SettingsService } from '../settings/SettingsService';
import { delimitUntrustedText } from '../tools/delimitUntrustedText';
import type { MultiActionTool, ToolResult } from '../tools/Tool';
import { INTEGRATION_LABELS, type Integration, type OperationPlan } from './Integration';
import {
  integrationConsentsSetting,
  saveProviderConsent,
  type IntegrationGrantService,
} from './integrationGrants';

interface Dependencies {
  integration: Integration;
  integrationGrants: IntegrationGrantService;
  settings: SettingsService;
}

type Input = { action: string } & Record<string, unknown>;

/** Declares every operation in one flat schema. Each operation validates its own arguments. */
function declareOperations({
  operations,
  usageNote,
}: Integration): Pick<MultiActionTool, 'description' | 'inputJsonSchema'> {
  const properties: Record<string, unknown> = { action: { type: 'string' } };
  const signatures = Object.entries(operations).map(([action, { inputSchema }]) => {
    const schema = z.toJSONSchema(inputSchema, { io: 'input' });
    const parameters = Object.entries(schema.properties ?? {}).map(([name, property]) => {
      const { type, enum: values } = property as z.core.JSONSchema.JSONSchema;
      properties[name] = { type: type ?? 'string', ...(values && { enum: values }) };
      return schema.required?.includes(name) ? name : `${name}?`;
    });
    return `${action}(${parameters.join()})`;
  });
  return {
    description: ['action:', ...signatures, usageNote].filter(Boolean).join(' '),
    inputJsonSchema: { type: 'object', properties, required: ['action'] },
  };
}

/** On first use with a provider, a write's own consent also covers sharing, so one tap is enough. */
async function listAuthorizations(
  { integration: { name, sharedData }, settings }: Dependencies,
  { providerId, providerLabel }: AvailableModel,
  { authorization }: OperationPlan,
): Promise<Authorization[]> {
  const ownAuthorizations = authorization ? [authorization] : [];
  const consents = await settings.getSetting(integrationConsentsSetting);
  if (consents[name]?.includes(providerId)) return ownAuthorizations;

  const notice = `From now on ${providerLabel} receives ${sharedData}.`;
  const onGranted = (): Promise<void> => saveProviderConsent(settings, name, providerId);
  if (authorization?.decision === 'require_consent') {
    const description = `${authorization.consent.description} ${notice}`;
    return [{ ...authorization, consent: { ...authorization.consent, description }, onGranted }];
  }
  const consent = {
    title: `Use ${INTEGRATION_LABELS[name]} with ${providerLabel}?`,
    description: `${notice} You can turn this off in Settings.`,
    details: [],
    confirmLabel: 'Allow',
  };
  return [{ decision: 'require_consent', consent, onGranted }, ...ownAuthorizations];
}

/** A rejection becomes an error result, because a thrown one would end an approved run. */
async function executePlan(plan: OperationPlan): Promise<ToolResult> {
  const output = await plan.execute().catch((error: unknown): ToolResult => ({
    text: `Failed: ${error instanceof Error ? error.message : String(error)}`,
    isError: true,
    approvalOutcome: { kind: 'invalidated' },
  }));
  const result = typeof output === 'string' ? { text: output } : output;
  return { ...result, text: delimitUntrustedText(result.text), hasPrivateData: true };
}

export function createIntegrationTool(dependencies: Dependencies): MultiActionTool<Input> {
  const { integration, integrationGrants } = dependencies;
  const { name, toolName, operations } = integration;
  const isEnabled = async (): Promise<boolean> =>
    (await integrationGrants.getGrant(name)).isEnabled;
  const disabledResult: ToolResult = {
    text: `Not done. ${INTEGRATION_LABELS[name]} is turned off. The user can turn it on in Settings > Integrations.`,
    summary: `${INTEGRATION_LABELS[name]} is turned off`,
    isError: true,
    approvalOutcome: { kind: 'invalidated' },
  };

  return {
    name: toolName,
    ...declareOperations(integration),
    inputSchema: z.looseObject({ action: z.enum(Object.keys(operations)) }),
    sideEffectLevel: 'external_write',
    async executeActions({ action, ...input }, { model }, executeAction) {
      const operation = operations[action];
      if (!operation || !(await isEnabled())) return disabledResult;
      // Some models send null or an empty string for each parameter of the other operations.
      const values = Object.entries(input).filter(([, value]) => value !== null && value !== '');
      const plan = await operation.planCall(Object.fromEntries(values));
      return executeAction({
        step: { action: 'tool', title: plan.title, activeTitle: plan.activeTitle },
        authorizations: await listAuthorizations(dependencies, model, plan),
        // The permission can be revoked while a prompt is open.
        execute: async () => ((await isEnabled()) ? executePlan(plan) : disabledResult),
      });
    },
  };
}
