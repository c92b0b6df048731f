import File from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Presentation from 'lucide-react-native/icons/presentation';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { getFileType, type FileCategory } from '../../core/files/fileTypes';
import type { IconComponent } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import type { Tone } from '../../ui/theme';

/** The tones follow the colours that office apps give these types. */
const TILES: Record<FileCategory, { icon: IconComponent; tone: Tone }> = {
  spreadsheet: { icon: Table, tone: 'accent' },
  document: { icon: FileText, tone: 'info' },
  presentation: { icon: Presentation, tone: 'warning' },
  pdf: { icon: FileText, tone: 'danger' },
  image: { icon: Image, tone: 'neutral' },
  text: { icon: FileText, tone: 'neutral' },
  other: { icon: File, tone: 'neutral' },
};

export function getFileTile(fileName: string): { icon: IconComponent; tone: Tone } {
  return TILES[getFileType(fileName).category];
}

export function FileTile({ fileName }: { fileName: string }): ReactElement {
  return <IconTile {...getFileTile(fileName)} />;
}
