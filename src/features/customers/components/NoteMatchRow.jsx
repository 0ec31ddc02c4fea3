import { useNavigation } from '@react-navigation/native';
import { Fragment, memo } from 'react';
import { Text } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStylesHook } from '../../../theme/createStylesHook';
import { getCustomerName } from '../../../utils/customerName';
import { getServiceName } from '../../../utils/serviceName';
import { joinPresent } from '../../../utils/text';
import { getNoteSearchTerms, getSnippet, markMatchingWords } from '../utils/searchSnippets';

function HighlightedText({ text, terms, ...textProps }) {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {markMatchingWords(text, terms).map(({ word, isMatch }, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          {isMatch ? <Text style={styles.match}>{word}</Text> : word}
        </Fragment>
      ))}
    </AppText>
  );
}

export const NoteMatchRow = memo(function NoteMatchRow({ note, query }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const terms = getNoteSearchTerms(query);
  const title = getServiceName(note);
  const subtitle = `${getCustomerName(note)} · ${formatDate(note.date)}`;
  const snippet = getSnippet(note, terms);

  return (
    <Card
      aria-label={joinPresent([title, subtitle, snippet], ', ')}
      onPress={() => navigation.navigate('Note', { noteId: note.id })}
      style={styles.card}
    >
      <HighlightedText variant="name" text={title} terms={terms} />
      <AppText variant="detail" color="textMuted">
        {subtitle}
      </AppText>
      {snippet ? (
        <HighlightedText variant="detail" numberOfLines={3} text={snippet} terms={terms} />
      ) : null}
    </Card>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 2, paddingVertical: 12 },
  match: {
    color: colors.warning,
    backgroundColor: colors.warningContainer,
    textDecorationLine: 'underline',
  },
}));
