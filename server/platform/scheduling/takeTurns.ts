/** Makes a line: work given to it runs in order of arrival, one at a time in each lane. */
export function takeTurns(laneCount = 1) {
  const lanes: Promise<unknown>[] = Array(laneCount).fill(Promise.resolve());
  return <Result>(work: () => Promise<Result>) => {
    const turn = lanes.shift()!.then(work);
    lanes.push(turn.catch(() => {}));
    return turn;
  };
}
