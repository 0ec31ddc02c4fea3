import { View } from 'react-native';
import { createStylesHook } from '../theme/createStylesHook';
import { CARD_RADIUS } from '../theme/metrics';
import { Touchable } from './Touchable';

/** A bordered surface. With `onPress` the whole card is one button. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container {...props} style={[styles.card, style]} />;
}

const useStyles = createStylesHook(({ surface }) => ({
  card: { ...surface, borderRadius: CARD_RADIUS, padding: 14 },
}));
