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
import { CARD_GAP } from '../../../theme/metrics';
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

function FieldSheet({ column, onSelect, onClose }) {
  return (
    <ActionSheet
      title={`What is in “${getColumnTitle(column)}”?`}
      actions={[null, ...Object.keys(FIELD_LABELS)].map(field => ({
        title: getFieldLabel(field),
        role: 'radio',
        'aria-checked': field === column.field,
        trailing: field === column.field ? <Icon icon={Check} color="accent" /> : null,
        onPress: () => onSelect(field),
      }))}
      onClose={onClose}
    />
  );
}

/** Edits a copy of `columnMapping`, and passes it to `onDone` when the sheet closes. */
export function ColumnMappingSheet({ columnMapping, onDone }) {
  const [columns, setColumns] = useState(columnMapping);
  const [editedColumn, setEditedColumn] = useState(null);

  function assignField(field) {
    setColumns(columns.map(column => (column === editedColumn ? { ...column, field } : column)));
  }

  return (
    <>
      <Sheet
        title="Columns"
        subtitle="Tap a column to change where it goes."
        onClose={() => onDone(columns)}
      >
        <View aria-hidden={Boolean(editedColumn)} style={styles.content}>
          <RowGroup>
            {columns.map(column => (
              <ColumnRow
                key={column.index}
                column={column}
                onPress={() => setEditedColumn(column)}
              />
            ))}
          </RowGroup>
          <Button label="Done" onPress={() => onDone(columns)} />
        </View>
      </Sheet>
      {editedColumn && (
        <FieldSheet
          column={editedColumn}
          onSelect={assignField}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP },
  row: { minHeight: 58, gap: 6, paddingVertical: 8 },
  wideRow: { flexDirection: 'row', alignItems: 'center' },
  wideText: { flex: 1 },
  wideBadge: { maxWidth: '50%' },
});
