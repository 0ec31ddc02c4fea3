import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState } from 'react';
import { ListRow } from '../../../components/ListRow';
import { getColumnTitle } from '../utils/fieldLabels';
import { ColumnMappingSheet } from './ColumnMappingSheet';

const MAX_LISTED_COLUMN_COUNT = 2;

function describeMapping(columnMapping) {
  const ignoredTitles = columnMapping.filter(column => !column.field).map(getColumnTitle);
  if (ignoredTitles.length === 0) {
    return 'Every column is imported';
  }
  const listedTitles = ignoredTitles.slice(0, MAX_LISTED_COLUMN_COUNT).join(', ');
  const otherCount = ignoredTitles.length - MAX_LISTED_COLUMN_COUNT;
  return `Not imported: ${listedTitles}${otherCount > 0 ? ` and ${otherCount} more` : ''}`;
}

export function ColumnMappingRow({ columnMapping, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function handleDone(editedMapping) {
    setIsOpen(false);
    if (editedMapping !== columnMapping) {
      onChange(editedMapping);
    }
  }

  return (
    <>
      <ListRow
        icon={Columns3}
        title="Check columns"
        subtitle={describeMapping(columnMapping)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ColumnMappingSheet columnMapping={columnMapping} onDone={handleDone} />}
    </>
  );
}
