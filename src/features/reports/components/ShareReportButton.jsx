import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { useShareReport } from '../hooks/useShareReport';

export function ShareReportButton({ noteId }) {
  const { formatCount } = useFormatters();
  const { isBusy, error, omittedPhotoCount, share, reset } = useShareReport(noteId);
  const dismissal = { label: 'Dismiss', onPress: reset };
  return (
    <View style={styles.container}>
      <ErrorNotice error={error} dismissal={dismissal} />
      {omittedPhotoCount > 0 && (
        <Notice
          tone="warning"
          dismissal={dismissal}
          message={`The report leaves out ${formatCount(omittedPhotoCount, 'photo')} that couldn’t be opened.`}
        />
      )}
      <Button
        variant="secondary"
        icon={FileText}
        label="Share report"
        isBusy={isBusy}
        onPress={share}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 8 } });
