/** Gives `inTurn(task)`, which runs each task once the one before it has ended, well or badly. */
export function takingTurns() {
  let lastTask = Promise.resolve();
  return (task) => (lastTask = lastTask.catch(() => {}).then(task));
}
