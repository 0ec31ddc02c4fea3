import FilePen from 'lucide-react-native/icons/file-pen';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { createStylesHook } from '../../../theme/createStylesHook';
import { CARD_GAP, CARD_RADIUS } from '../../../theme/metrics';
import { getCustomerName } from '../../../utils/customerName';

/** `draft` is a row of listDraftSummaries. */
export function DraftRow({ draft, onResume, onDiscard }) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { formatTimestamp } = useFormatters();
  const customerName = getCustomerName(draft);
  const title = draft.isNewNote ? 'Resume unfinished note' : 'Resume unsaved changes';

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${title} for ${customerName}`}
        onPress={onResume}
        style={styles.resume}
      >
        {!isCompact && <Icon icon={FilePen} size={24} color="warning" />}
        <View style={styles.text}>
          <AppText variant="nameSmall" color="warning">
            {title}
          </AppText>
          <AppText variant="detail" numberOfLines={2}>
            {`${customerName} · ${formatTimestamp(draft.updatedAt)}`}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        isPlain
        icon={Trash}
        color="warning"
        label={`Discard draft for ${customerName}`}
        onPress={onDiscard}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  row: {
    ...tones.warning.container,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: CARD_GAP,
    paddingRight: 4,
    borderRadius: CARD_RADIUS,
  },
  resume: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingLeft: 14,
  },
  text: { flex: 1 },
}));
