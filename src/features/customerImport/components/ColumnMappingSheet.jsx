import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../../components/ActionSheet';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { FIELD_LABELS, getColumnTitle } from '../utils/fieldLabels';

const getFieldLabel = field => FIELD_LABELS[field] ?? 'Not imported';

function ColumnRow({ column, onPress }) {
  const isCompact = useIsCompactLayout();
  const title = getColumnTitle(column);
  const fieldLabel = getFieldLabel(column.field);
  return (
    <Touchable
      aria-label={`${title}, ${fieldLabel}`}
      onPress={onPress}
      style={[styles.row, !isCompact && styles.wideRow]}
    >
      <View style={!isCompact && styles.wideText}>
        <AppText>{title}</AppText>
        <AppText variant="detail" color="textMuted" numberOfLines={1}>
          {column.example}
        </AppText>
      </View>
      <View style={!isCompact && styles.wideBadge}>
        <Badge label={fieldLabel} tone={column.field ? 'accent' : 'neutral'} />
      </View>
    </Touchable>
  );
}

/** Edits a copy of `columnMapping`, and passes it to `onDone` when the sheet closes. */
export function ColumnMappingSheet({ columnMapping, onDone }) {
  const [columns, setColumns] = useState(columnMapping);
  const [editedColumn, setEditedColumn] = useState(null);

  function assignField(field) {
    setColumns(columns.map(column => (column === editedColumn ? { ...column, field } : column)));
  }

  if (editedColumn) {
    return (
      <ActionSheet
        title={`What is in “${getColumnTitle(editedColumn)}”?`}
        actions={[null, ...Object.keys(FIELD_LABELS)].map(field => ({
          title: getFieldLabel(field),
          role: 'radio',
          'aria-checked': field === editedColumn.field,
          trailing: field === editedColumn.field ? <Icon icon={Check} color="accent" /> : null,
          onPress: () => assignField(field),
        }))}
        onClose={() => setEditedColumn(null)}
      />
    );
  }
  return (
    <Sheet
      title="Columns"
      subtitle="Tap a column to change where it goes."
      onClose={() => onDone(columns)}
    >
      <RowGroup>
        {columns.map(column => (
          <ColumnRow key={column.index} column={column} onPress={() => setEditedColumn(column)} />
        ))}
      </RowGroup>
      <Button label="Done" onPress={() => onDone(columns)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, gap: 6, paddingVertical: 8 },
  wideRow: { flexDirection: 'row', alignItems: 'center' },
  wideText: { flex: 1 },
  wideBadge: { maxWidth: '50%' },
});
