import type { ComponentType, ReactElement } from 'react';
import type { ResultCard } from '../../../core/chats/Message';
import { TaskResultCard } from '../../tasks/TaskResultCard';
import { FileCard } from '../../files/FileCard';

/** The area that owns a kind of record lists its card here. */
const CARD_COMPONENTS: Partial<Record<ResultCard['kind'], ComponentType<{ recordId: string }>>> = {
  file: FileCard,
  task: TaskResultCard,
};

export function ToolResultCard({ card }: { card: ResultCard }): ReactElement | null {
  const CardComponent = CARD_COMPONENTS[card.kind];
  return CardComponent ? <CardComponent recordId={card.recordId} /> : null;
}
