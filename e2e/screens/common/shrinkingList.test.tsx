import { Text } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';

function NameList({ names }: { names: string[] }) {
  return (
    <FlashList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
  );
}

// Without its patch, FlashList throws from the event handler, which ends a release build.
test('a layout event that arrives after its row was removed is ignored', async () => {
  await render(<NameList names={['Fez', 'Globe']} />);
  const { onLayout } = screen.getByText('Globe').parent.props;

  await screen.rerender(<NameList names={['Fez']} />);

  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } }),
  ).not.toThrow();
});
