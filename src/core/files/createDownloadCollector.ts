import type { Tool, ToolContext, ToolResult, ToolSource } from '../tools/Tool';
import { FileError } from './FileError';
import type { Download, FileService } from './FileService';

type DownloadReport = Pick<ToolResult, 'text' | 'card'>;

export interface DownloadCollector {
  /** Starts to save a download of the run that `context` belongs to. */
  collectDownload(download: Download, context: ToolContext): void;
  /** Makes each result of these tools report one collected download, with its card. */
  reportDownloads(toolSource: ToolSource): ToolSource;
}

export function createDownloadCollector(files: FileService): DownloadCollector {
  const reportsByContext = new WeakMap<ToolContext, Promise<DownloadReport>[]>();

  async function saveDownload(download: Download, chatId: string | null): Promise<DownloadReport> {
    try {
      const file = await files.saveDownload(download, chatId);
      return { text: 'The download is in Files.', card: { kind: 'file', recordId: file.id } };
    } catch (error) {
      const reason = error instanceof FileError ? error.userMessage : 'Storage may be full.';
      return { text: `The download was not saved. ${reason}` };
    }
  }

  async function addReport(result: ToolResult, context: ToolContext): Promise<ToolResult> {
    const report = await reportsByContext.get(context)?.shift();
    return report ? { ...result, ...report, text: `${result.text}\n${report.text}` } : result;
  }

  function wrapTool(tool: Tool): Tool {
    if ('executeActions' in tool) {
      return {
        ...tool,
        executeActions: async (input, context, executeAction) =>
          addReport(await tool.executeActions(input, context, executeAction), context),
      };
    }
    return {
      ...tool,
      execute: async (input, context) => addReport(await tool.execute(input, context), context),
    };
  }

  return {
    collectDownload(download, context) {
      const reports = reportsByContext.get(context) ?? [];
      reportsByContext.set(context, [...reports, saveDownload(download, context.chatId)]);
    },
    reportDownloads: (toolSource) => async (model) => (await toolSource(model)).map(wrapTool),
  };
}
