import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { useShareReportMutation } from '../api/reportsApi';

export function ShareReportButton({ noteId }) {
  const { formatCount } = useFormatters();
  const [shareReport, { data, error, isLoading, reset }] = useShareReportMutation();
  const dismissal = { label: 'Dismiss', onPress: reset };
  return (
    <View style={styles.container}>
      <ErrorNotice error={error} dismissal={dismissal} />
      {data?.omittedPhotoCount > 0 && (
        <Notice
          tone="warning"
          dismissal={dismissal}
          message={`The report leaves out ${formatCount(data.omittedPhotoCount, 'photo')} that couldn’t be opened.`}
        />
      )}
      <Button
        variant="secondary"
        icon={FileText}
        label="Share report"
        isBusy={isLoading}
        onPress={() => shareReport(noteId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 8 } });
