import { z } from 'zod';
import { secretSchema } from '../network/secretSchema';
import { serverUrlSchema } from '../network/serverUrlSchema';

/** Everything here is the server's own claim. */
const toolDefinitionSchema = z.object({
  name: z.string(),
  title: z.string(),
  description: z.string(),
  inputSchema: z.record(z.string(), z.unknown()),
  hasReadOnlyHint: z.boolean(),
});

/** From the strictest to the least strict. */
export const toolPermissionSchema = z.enum(['require_approval', 'require_consent', 'allow']);

const serverToolSchema = z.object({
  definition: toolDefinitionSchema,
  permission: toolPermissionSchema,
});

export const toolServerSchema = z.object({
  id: z.string().max(100),
  name: z.string(),
  url: z.string(),
  /** The keychain alias of the bearer token, which the keychain holds only when there is one. */
  tokenRef: z.string(),
  isEnabled: z.boolean(),
  status: z.enum(['untested', 'ok', 'unauthorized', 'unreachable', 'incompatible']),
  tools: z.array(serverToolSchema),
  createdAt: z.number().int().min(0).max(1e14),
});

export const toolServerInputSchema = z.object({
  name: z.string().trim().min(1, 'Give this server a name').max(40, 'Use 40 characters or fewer'),
  url: serverUrlSchema.min(1, 'Enter the server’s address'),
  /** Empty keeps the stored token, unless `url` changes. */
  token: secretSchema,
});

export type ToolDefinition = z.infer<typeof toolDefinitionSchema>;
export type ToolPermission = z.infer<typeof toolPermissionSchema>;
export type ServerTool = z.infer<typeof serverToolSchema>;
export type ToolServer = z.infer<typeof toolServerSchema>;
export type ToolServerStatus = ToolServer['status'];
export type ToolServerInput = z.infer<typeof toolServerInputSchema>;
