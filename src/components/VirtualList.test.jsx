import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { VirtualList } from './VirtualList';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 60 } } };

const renderRow = ({ item }) => <Text>{item}</Text>;

test('ignores the layout event of a row that has been removed', async () => {
  await render(<VirtualList data={['Ada', 'Ben']} renderItem={renderRow} />);
  const { onLayout } = (await screen.findByText('Ben')).parent.props;

  await screen.rerender(<VirtualList data={['Ada']} renderItem={renderRow} />);

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});
