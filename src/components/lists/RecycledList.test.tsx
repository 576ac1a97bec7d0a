import { ConsecutiveNumbers } from '@shopify/flash-list/dist/recyclerview/helpers/ConsecutiveNumbers';
import { RenderStackManager } from '@shopify/flash-list/dist/recyclerview/RenderStackManager';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { startTransition, Suspense, use, useState } from 'react';
import { Text } from 'react-native';
import { RecycledList } from './RecycledList';

// As FlashList's own Jest set-up measures them.
const ROW_HEIGHT = 100;

const rowsUpTo = (count: number) =>
  Array.from({ length: count }, (_, id) => ({ id }));
type Rows = ReturnType<typeof rowsUpTo>;

const never = new Promise<null>(() => {});
const NeverDrawn = () => use(never);

function openList(first: Rows) {
  let show!: (next: { rows: Rows; isAbandoned?: boolean }) => void;
  function Screen() {
    const [state, setState] = useState<Parameters<typeof show>[0]>({
      rows: first,
    });
    show = setState;
    return (
      <Suspense>
        <RecycledList
          testID="list"
          data={state.rows}
          keyExtractor={({ id }) => String(id)}
          getItemType={({ id }) => (id % 4 === 0 ? 'post' : 'guard')}
          renderItem={({ item: { id } }) => <Text>{`Row ${id}`}</Text>}
        />
        {state.isAbandoned && <NeverDrawn />}
      </Suspense>
    );
  }
  render(<Screen />);
  act(() => jest.runOnlyPendingTimers());
  return show;
}

const scrollToRow = (index: number) =>
  fireEvent.scroll(screen.getByTestId('list'), {
    nativeEvent: { contentOffset: { x: 0, y: index * ROW_HEIGHT } },
  });

beforeEach(() => jest.useFakeTimers());

test('a scroll may interrupt the drawing of a shorter list', async () => {
  const show = openList(rowsUpTo(92));
  scrollToRow(70);
  await act(async () =>
    startTransition(() => show({ rows: rowsUpTo(85), isAbandoned: true })),
  );
  scrollToRow(83);
  expect(screen.getByText('Row 91')).toBeOnTheScreen();
});

test('a row may report its size after it has left the list', () => {
  const show = openList(rowsUpTo(8));
  let holder = screen.getByText('Row 7');
  while (!holder.props.onLayout) {
    holder = holder.parent!;
  }
  const { onLayout } = holder.props;
  act(() => show({ rows: rowsUpTo(2) }));
  act(() => onLayout({ nativeEvent: { layout: { width: 400, height: 60 } } }));
  expect(screen.getAllByText(/^Row/)).toHaveLength(2);
});

test('when rows move as the list shrinks, the recycler keeps no view past its end', () => {
  const recycler = new RenderStackManager();
  const show = (rows: string, from: number, to: number) =>
    recycler.sync(
      index => rows[index],
      () => 'row',
      new ConsecutiveNumbers(from, to),
      rows.length,
    );
  show('abcde', 0, 4);
  show('dcba', 2, 3);
  const views = [...recycler.getRenderStack().values()];
  expect(views.map(view => view.index).sort()).toEqual([0, 1, 2, 3]);
});
