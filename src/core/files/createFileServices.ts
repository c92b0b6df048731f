import type { AttachmentService } from '../attachments/AttachmentService';
import { createAttachmentService } from '../attachments/createAttachmentService';
import { createFileService, type FileServiceDependencies } from './createFileService';
import type { FileService } from './FileService';

export interface FileServices {
  readonly files: FileService;
  readonly attachments: AttachmentService;
}

export function createFileServices(dependencies: FileServiceDependencies): FileServices {
  return {
    files: createFileService(dependencies),
    attachments: createAttachmentService(dependencies),
  };
}
