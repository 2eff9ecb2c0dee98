/** Gives a function that runs the tasks handed to it in order. */
export function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    // A task's failure is its own caller's to handle, and holds up no other.
    const result = last.then(task, task);
    last = result;
    return result;
  };
}
