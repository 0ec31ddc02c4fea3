import FileX from 'lucide-react-native/icons/file-x';
import { useCallback, useEffect, useState } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { RowGroup } from '../../../components/RowGroup';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../hooks/useServices';
import { getUserMessage } from '../../../utils/errors';
import { ColumnMappingRow } from '../components/ColumnMappingRow';
import { ImportFlow } from '../components/ImportFlow';
import { LastServiceRow } from '../components/LastServiceRow';
import { useFilePicker } from '../hooks/useFilePicker';
import { usePreview } from '../hooks/usePreview';
import { previewFile } from '../operations/previewFile';

function getDateColumnKey(columnMapping) {
  return columnMapping.map(column => column.field === 'lastService').join();
}

/** Route params: the document picker's `{ name, uri }`. The copy at `uri` is deleted on leaving. */
export function ImportFileScreen({ navigation, route }) {
  const { name, uri } = route.params;
  const services = useServices();
  const [correctedMapping, setCorrectedMapping] = useState(null);
  const [dateOrder, setDateOrder] = useState(null);
  const preview = usePreview(
    useCallback(
      task => previewFile(services, { uri, correctedMapping }, task),
      [services, uri, correctedMapping],
    ),
  );
  const pickFile = useFilePicker(file => navigation.replace('ImportFile', file));
  const errorMessage = preview.error && getUserMessage(preview.error);
  useAnnouncement(errorMessage);
  useEffect(() => () => services.files.deleteFile(uri), [services, uri]);

  function changeMapping(columnMapping) {
    setCorrectedMapping(columnMapping);
    // The date order was chosen for the dates of the earlier columns.
    if (getDateColumnKey(columnMapping) !== getDateColumnKey(preview.data.columnMapping)) {
      setDateOrder(null);
    }
  }

  const options = preview.data && (
    <RowGroup>
      <ColumnMappingRow columnMapping={preview.data.columnMapping} onChange={changeMapping} />
      {preview.data.serviceDates.length > 0 && (
        <LastServiceRow
          serviceDates={preview.data.serviceDates}
          dateOrder={dateOrder}
          onChange={setDateOrder}
        />
      )}
    </RowGroup>
  );
  const errorState = errorMessage && (
    <EmptyState icon={FileX} tone="warning" title="Couldn’t read this file" message={errorMessage}>
      <Button label="Choose another file" onPress={pickFile} />
    </EmptyState>
  );

  return (
    <ImportFlow
      title={name || 'Your file'}
      preview={preview}
      options={options}
      replacement={errorState}
      dateOrder={dateOrder}
      isNewSelectedByDefault
    />
  );
}
