import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { useTheme } from '../../../theme/ThemeProvider';
import { useExportCustomersMutation } from '../api/customerImportApi';
import { ImportSources } from '../components/ImportSources';

export function ImportExportScreen() {
  const { colors } = useTheme();
  const [exportCustomers, { error, isLoading }] = useExportCustomersMutation();
  return (
    <Screen header={<ScreenHeader title="Import and export" />}>
      <SectionHeader title="Import" />
      <ImportSources />
      <SectionHeader title="Export" />
      <ErrorNotice error={error} />
      <RowGroup>
        <ListRow
          icon={Share}
          title="Export customers"
          subtitle="A CSV file for any spreadsheet"
          aria-busy={isLoading}
          trailing={isLoading ? <ActivityIndicator color={colors.accent} /> : undefined}
          onPress={() => exportCustomers()}
        />
      </RowGroup>
      <AppText variant="detail" color="textMuted">
        The file holds contact details, customer notes and service dates. To keep service notes and
        photos too, use Backup and restore.
      </AppText>
    </Screen>
  );
}
