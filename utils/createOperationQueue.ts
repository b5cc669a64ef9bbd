/** Returns a function that runs each operation after the previous has settled. */
export function createOperationQueue() {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return <Result>(operation: () => Promise<Result>): Promise<Result> => {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}
