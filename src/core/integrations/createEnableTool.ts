import { z } from 'zod';
import type { SettingsService } from '../settings/SettingsService';
import type { MultiActionTool, ToolResult } from '../tools/Tool';
import { createIntegrationTool } from './createIntegrationTool';
import { INTEGRATION_LABELS, type Integration } from './Integration';
import {
  saveProviderConsent,
  type IntegrationGrantService,
  type IntegrationName,
} from './integrationGrants';

interface Dependencies {
  disabledIntegrations: Integration[];
  integrationGrants: IntegrationGrantService;
  settings: SettingsService;
}

async function enableIntegration(
  dependencies: Dependencies,
  integration: Integration,
  providerId: string,
): Promise<ToolResult> {
  const { name, toolName } = integration;
  const { isEnabled, systemStatus } = await dependencies.integrationGrants.enableIntegration(name);
  if (!isEnabled) {
    const isUnavailable = systemStatus === 'unavailable';
    return {
      text: isUnavailable
        ? `Failed: this phone has no ${name} integration.`
        : `Failed: the phone denies ${name} access. The user can allow it in Settings > Integrations.`,
      summary: isUnavailable ? 'Not available on this phone' : 'Access isn’t allowed',
      isError: true,
    };
  }
  await saveProviderConsent(dependencies.settings, name, providerId);
  return {
    text: `${toolName} is now available.`,
    addedTool: createIntegrationTool({ ...dependencies, integration }),
  };
}

/** Lets the model ask for an integration that is off. The consent also covers sharing with the provider. */
export function createEnableTool(
  dependencies: Dependencies,
): MultiActionTool<{ name: IntegrationName }> {
  const { disabledIntegrations } = dependencies;
  return {
    name: 'enable_integration',
    description: 'Get the tool for a phone feature that the job needs.',
    inputSchema: z.object({ name: z.enum(disabledIntegrations.map(({ name }) => name)) }),
    sideEffectLevel: 'local_write',
    executeActions({ name }, { model }, executeAction) {
      const integration = disabledIntegrations.find((candidate) => candidate.name === name);
      if (!integration) throw new Error(`name must be a disabled integration, received ${name}`);
      const label = INTEGRATION_LABELS[name];
      const consent = {
        title: `Turn on ${label}?`,
        description: `From now on ${model.providerLabel} receives ${integration.sharedData}. You can turn this off in Settings.`,
        details: [],
        confirmLabel: 'Turn on',
      };
      return executeAction({
        step: { action: 'tool', title: `Turned on ${label}`, activeTitle: `Turning on ${label}` },
        authorizations: [{ decision: 'require_consent', consent }],
        execute: () => enableIntegration(dependencies, integration, model.providerId),
      });
    },
  };
}
