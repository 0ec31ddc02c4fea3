import { View } from 'react-native';
import { AppText } from '../../../components/AppText';

/** A name under an optional `caption`, with one line for each present value of `details`. */
export function PersonSummary({ caption, name, details, style }) {
  return (
    <View accessible style={style}>
      {caption ? (
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      ) : null}
      <AppText variant="name">{name}</AppText>
      {details
        .filter(detail => detail && detail !== name)
        .map((detail, index) => (
          <AppText key={index} variant="detail" color="textMuted">
            {detail}
          </AppText>
        ))}
    </View>
  );
}
