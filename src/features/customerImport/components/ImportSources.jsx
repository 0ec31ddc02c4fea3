import { useNavigation } from '@react-navigation/native';
import BookUser from 'lucide-react-native/icons/book-user';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useFilePicker } from '../hooks/useFilePicker';

export function ImportSources() {
  const navigation = useNavigation();
  const pickFile = useFilePicker(file => navigation.navigate('ImportFile', file));
  return (
    <>
      <RowGroup>
        <ListRow
          icon={BookUser}
          title="From your contacts"
          subtitle="Tick the ones who are customers"
          onPress={() => navigation.navigate('ImportContacts')}
        />
        <ListRow
          icon={FileSpreadsheet}
          title="From a CSV file"
          subtitle="A spreadsheet or an app’s export"
          onPress={pickFile}
        />
      </RowGroup>
      <AppText variant="detail" color="textMuted">
        Works with CSV files from Google Contacts, Outlook, Square, Jobber, Housecall Pro,
        QuickBooks and your own spreadsheet.
      </AppText>
    </>
  );
}
