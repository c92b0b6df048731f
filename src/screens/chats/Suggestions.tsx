import Table from 'lucide-react-native/icons/table';
import Tag from 'lucide-react-native/icons/tag';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';

const SUGGESTIONS = [
  { icon: Utensils, text: 'Book a table for tonight' },
  { icon: Tag, text: 'Tell me when a price drops' },
  { icon: Table, text: 'Turn a PDF into a spreadsheet' },
];

interface SuggestionsProps {
  title?: string;
  onSelect: (text: string) => void;
}

export function Suggestions({ title, onSelect }: SuggestionsProps): ReactElement {
  return (
    <ListGroup title={title}>
      {SUGGESTIONS.map(({ icon, text }) => (
        <ListRow
          key={text}
          title={text}
          icon={icon}
          iconColor="accent"
          hasChevron={false}
          onPress={() => onSelect(text)}
        />
      ))}
    </ListGroup>
  );
}
