import { render, screen } from '@testing-library/react-native';
import { HardwareInputView } from '../../src/platform/HardwareInputView';

jest.mock('expo', () => ({ requireNativeView: name => name }));

async function renderNativeProps(props) {
  await render(
    <HardwareInputView keyBindings={[]} onShortcut={jest.fn()} {...props} />,
  );
  return screen.root.props;
}

it('reports the id of a pressed key binding', async () => {
  const onShortcut = jest.fn();
  const nativeProps = await renderNativeProps({ onShortcut });

  nativeProps.onShortcut({ nativeEvent: { keyBindingId: 'indent' } });

  expect(onShortcut).toHaveBeenCalledWith('indent');
});

it('reports dropped text with its position', async () => {
  const onTextDrop = jest.fn();
  const nativeProps = await renderNativeProps({ onTextDrop });

  nativeProps.onTextDrop({
    nativeEvent: { text: 'milk', x: 1, y: 2, target: 7 },
  });

  expect(onTextDrop).toHaveBeenCalledWith({ text: 'milk', x: 1, y: 2 });
});

it('accepts drops only when onTextDrop is set', async () => {
  expect(await renderNativeProps({})).toMatchObject({ acceptsTextDrop: false });
  expect(await renderNativeProps({ onTextDrop: jest.fn() })).toMatchObject({
    acceptsTextDrop: true,
  });
});
