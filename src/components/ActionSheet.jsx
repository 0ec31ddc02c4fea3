import { Button } from './Button';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

/** A menu. Each of `actions` holds ListRow's props. A choice calls `onClose`, then its onPress. */
export function ActionSheet({ title, subtitle, actions, onClose }) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <RowGroup>
        {actions.map(({ key, onPress, ...rowProps }) => (
          <ListRow
            key={key ?? rowProps.title}
            trailing={null}
            {...rowProps}
            onPress={() => {
              onClose();
              return onPress();
            }}
          />
        ))}
      </RowGroup>
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
