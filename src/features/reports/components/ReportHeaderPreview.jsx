import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { createStylesHook } from '../../../theme/createStylesHook';
import { trimToNull } from '../../../utils/text';
import { REPORT_TITLE } from '../utils/buildReportHtml';

const PLACEHOLDER_LINE_WIDTHS = ['55%', '90%', '75%'];

/** Sketches the top of a report from the business details form that `control` belongs to. */
export function ReportHeaderPreview({ control }) {
  const styles = useStyles();
  const { businessName, businessPhone } = useWatch({ control });
  return (
    <>
      <SectionHeader title="How it looks" />
      <Card style={styles.page}>
        <View style={styles.header}>
          <AppText variant="section">{trimToNull(businessName) ?? REPORT_TITLE}</AppText>
          {trimToNull(businessPhone) && (
            <AppText variant="detail" color="textMuted">
              {businessPhone}
            </AppText>
          )}
        </View>
        {PLACEHOLDER_LINE_WIDTHS.map(width => (
          <View key={width} style={[styles.placeholderLine, { width }]} />
        ))}
      </Card>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: { gap: 10, padding: 20 },
  header: {
    marginBottom: 6,
    paddingBottom: 10,
    borderBottomWidth: 2,
    borderBottomColor: colors.text,
  },
  placeholderLine: { height: 6, borderRadius: 3, backgroundColor: colors.border },
}));
